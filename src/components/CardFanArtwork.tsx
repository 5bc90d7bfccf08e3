import { View } from 'react-native';
import { createStyles, radii } from '../libs/theme';
import { Icon, type IconName } from './Icon';

/** The icons of the left, centre and right cards. */
export type CardFanIcons = readonly [IconName, IconName, IconName];

export function CardFanArtwork({
  icons: [leftIcon, centerIcon, rightIcon],
}: {
  icons: CardFanIcons;
}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.artwork}>
      <View style={[styles.card, styles.leftCard]}>
        <Icon name={leftIcon} size={36} color="textSecondary" />
      </View>
      <View style={[styles.card, styles.rightCard]}>
        <Icon name={rightIcon} size={36} color="success" />
      </View>
      <View style={[styles.card, styles.centerCard]}>
        <Icon name={centerIcon} size={44} color="accent" />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  artwork: { width: 264, height: 148, alignItems: 'center' },
  card: {
    position: 'absolute',
    top: 24,
    width: 96,
    height: 114,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  leftCard: {
    left: 8,
    paddingRight: 12,
    backgroundColor: colors.surface,
    transform: [{ rotate: '-10deg' }],
  },
  rightCard: {
    right: 8,
    paddingLeft: 12,
    backgroundColor: colors.successSurface,
    transform: [{ rotate: '10deg' }],
  },
  centerCard: {
    top: 0,
    width: 110,
    height: 138,
    borderRadius: radii.card,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.accentSurface,
  },
}));
