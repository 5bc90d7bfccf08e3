import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../libs/theme';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { PHOTO_ASPECT_RATIO } from './PhotoField';

const CHIP_WIDTHS = [84, 116, 72];

export function ItemFormSkeleton() {
  return (
    <SkeletonGroup style={styles.form}>
      <View style={styles.photo}>
        <Skeleton height="100%" />
      </View>
      <FieldSkeleton />
      <FieldSkeleton />
      <View style={styles.chips}>
        {CHIP_WIDTHS.map(width => (
          <Skeleton key={width} width={width} height={36} radius={radii.pill} />
        ))}
      </View>
    </SkeletonGroup>
  );
}

function FieldSkeleton() {
  return (
    <View style={styles.field}>
      <Skeleton width={56} height={16} />
      <Skeleton height={sizes.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  photo: { width: '100%', aspectRatio: PHOTO_ASPECT_RATIO },
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
