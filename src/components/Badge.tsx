import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, radii, spacing, useTheme } from '../libs/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  neutral: { content: 'text', fill: 'surface' },
  success: { content: 'success', fill: 'successSurface' },
  accent: { content: 'accentText', fill: 'accentSurface' },
  danger: { content: 'danger', fill: 'dangerSurface' },
  photoNeutral: { content: 'charcoal', fill: 'white' },
  photoDrop: { content: 'white', fill: 'dropBadge' },
  photoDiscount: { content: 'charcoal', fill: 'discountBadge' },
} satisfies Record<string, { content: ColorName; fill: ColorName }>;

type BadgeTone = keyof typeof TONE_COLORS;

export type BadgeProps = {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
};

export function Badge({ label, tone = 'neutral', icon, style }: BadgeProps) {
  const { colors } = useTheme();
  const { content, fill } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text variant="badge" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
