import { View } from 'react-native';
import { createStyles, radii, shadows, sizes } from '../libs/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type FloatingAddButtonProps = { label: string; onPress: () => void; disabled?: boolean };

/** Pass it to `Screen` as `floatingAction`. */
export function FloatingAddButton({ label, onPress, disabled }: FloatingAddButtonProps) {
  const styles = useStyles();
  return (
    <View style={styles.backing}>
      <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
        <Icon name="add" size={28} color="background" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // Keeps the list from showing through a pressed or disabled button, and outlines it on a photo.
  backing: {
    alignSelf: 'flex-end',
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  button: {
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
