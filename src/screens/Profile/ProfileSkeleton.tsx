import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components';
import { radii, sizes, spacing } from '../../libs/theme';

const TITLE_WIDTHS = ['40%', '30%', '35%', '45%', '55%', '40%', '60%', '45%'] as const;

export function ProfileSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={96} radius={radii.card} style={styles.card} />
      {TITLE_WIDTHS.map((width, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={24} height={24} />
          <Skeleton width={width} height={14} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1 },
  card: { marginBottom: spacing.sm },
  row: { height: sizes.control, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
