import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles, radii, spacing } from '../libs/theme';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.45;

type SkeletonGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Pulses its `Skeleton` blocks together and presents them as one loading indicator. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

/** One block of a skeleton; by default, a line of text. */
export function Skeleton({ width, height = 12, radius = radii.control, style }: SkeletonProps) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

type ListSkeletonProps = { rowCount?: number; photoSize?: number };

/** The skeleton of a list of rows with a photo and two lines of text. */
export function ListSkeleton({ rowCount = 6, photoSize = 60 }: ListSkeletonProps) {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={photoSize} height={photoSize} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="40%" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createStyles(colors => ({
  block: { backgroundColor: colors.border },
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  lines: { flex: 1, gap: spacing.sm },
}));
