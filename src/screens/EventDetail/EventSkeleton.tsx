import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components';
import { radii, spacing } from '../../libs/theme';
import { GIFT_PHOTO_SIZE } from './GiftRow';

const ROW_COUNT = 4;

export function EventSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={76} height={22} />
      <Skeleton width="65%" height={26} />
      <Skeleton width="50%" />
      <Skeleton height={124} radius={radii.card} />
      <Skeleton height={66} radius={radii.card} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={GIFT_PHOTO_SIZE} height={GIFT_PHOTO_SIZE} />
          <Skeleton width="55%" height={14} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', gap: spacing.md, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
});
