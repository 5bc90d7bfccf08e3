import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components';
import { radii, sizes, spacing } from '../../libs/theme';

export function EventFormSkeleton() {
  return (
    <SkeletonGroup style={styles.fields}>
      <Skeleton height={sizes.control} />
      <Skeleton width="80%" height={36} radius={radii.pill} />
      <Skeleton height={sizes.control} />
      <Skeleton height={96} />
      <Skeleton height={66} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xxl, paddingTop: spacing.xxl },
});
