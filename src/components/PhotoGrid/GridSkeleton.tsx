import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../Skeleton';
import { COLUMN_COUNT, gridStyles } from './gridLayout';

const CELL_COUNT = 6;

export function GridSkeleton() {
  return (
    <SkeletonGroup style={[gridStyles.grid, styles.skeleton]}>
      {Array.from({ length: CELL_COUNT }, (_, index) => (
        <View key={index} style={[gridStyles.cell, styles.cell]}>
          <Skeleton style={gridStyles.photo} />
          <Skeleton width="35%" height={10} />
          <Skeleton width="85%" />
          <Skeleton width="45%" height={14} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  cell: { width: `${100 / COLUMN_COUNT}%` },
});
