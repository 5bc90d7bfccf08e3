import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyles, radii } from '../libs/theme';

type UsageMeterProps = { used: number; limit: number; style?: StyleProp<ViewStyle> };

/** The share of the free plan's item limit that is in use. */
export function UsageMeter({ used, limit, style }: UsageMeterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A lapsed Pro account can hold more items than the limit.
  const clampedUsed = Math.min(used, limit);

  return (
    <View
      accessible
      role="meter"
      aria-label={t('usage', { used, limit })}
      aria-valuemin={0}
      aria-valuemax={limit}
      aria-valuenow={clampedUsed}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${(100 * clampedUsed) / limit}%` }]} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
}));
