import { ActivityIndicator, View } from 'react-native';
import { type ColorName, createStyles, radii, shadows, sizes, useTheme } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children' | 'feedback'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** `surface` is a rounded square beside an input; `overlay` is a white circle on a photo. */
  variant?: 'plain' | 'surface' | 'overlay';
  color?: ColorName;
  /** Marks unread content or a non-default setting. */
  showDot?: boolean;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'overlay' ? 'charcoal' : 'text',
  showDot = false,
  style,
  ...touchableProps
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.target, style]}>
      <View style={[styles.shape, styles[variant]]}>
        {touchableProps.pending ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon name={icon} size={variant === 'plain' ? 24 : 20} color={color} />
        )}
      </View>
      {showDot && <View style={styles.dot} />}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shape: { alignItems: 'center', justifyContent: 'center' },
  plain: {},
  surface: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  overlay: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.raised,
  },
  dot: {
    position: 'absolute',
    top: 7,
    right: 5,
    width: 13,
    height: 13,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
