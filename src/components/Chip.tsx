import { View } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  selected?: boolean;
  /** `radio` selects one of several; `checkbox` selects many and shows a tick when selected. */
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
};

/** The 36 pt pill sits in a 44 pt touch target, so wrapped rows of chips need no row gap. */
export function Chip({
  label,
  onPress,
  icon,
  selected = false,
  role = 'button',
  disabled,
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'background' : 'text';
  const visibleIcon = role === 'checkbox' && selected ? 'checkmark' : icon;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selectedPill]}>
        {visibleIcon && <Icon name={visibleIcon} size={16} color={color} />}
        <Text weight="medium" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: 260,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: { backgroundColor: colors.text },
  label: { flexShrink: 1, fontSize: 14 },
}));
