import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components';
import { radii, spacing } from '../../libs/theme';
import { COVER_ASPECT_RATIO } from './EventCover';

const CARD_COUNT = 3;

export function EventsSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <View key={index} style={styles.card}>
          <Skeleton height="auto" radius={radii.card} style={styles.cover} />
          <Skeleton width="55%" height={18} />
          <Skeleton width="75%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  card: { gap: spacing.md, paddingBottom: spacing.xl },
  cover: { aspectRatio: COVER_ASPECT_RATIO },
});
