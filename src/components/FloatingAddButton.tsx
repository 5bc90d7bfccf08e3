import { createStyles, radii, shadows, sizes } from '../libs/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type FloatingAddButtonProps = { label: string; onPress: () => void; disabled?: boolean };

/** Pass it to `Screen` as `floatingAction`. */
export function FloatingAddButton({ label, onPress, disabled }: FloatingAddButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={disabled} style={styles.button}>
      <Icon name="add" size={28} color="background" />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    alignSelf: 'flex-end',
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
}));
