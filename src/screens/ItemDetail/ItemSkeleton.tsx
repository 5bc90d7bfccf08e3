import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components';
import { spacing } from '../../libs/theme';
import { CHART_HEIGHT } from './chart/PriceChart';
import { PhotoHeader, usePhotoHeight } from './PhotoHeader';

function ChartBlocks() {
  return (
    <View style={styles.chart}>
      <Skeleton width="35%" height={16} />
      <Skeleton height={CHART_HEIGHT + spacing.xl} />
      <Skeleton height={58} />
    </View>
  );
}

export function ChartSkeleton() {
  return (
    <SkeletonGroup>
      <ChartBlocks />
    </SkeletonGroup>
  );
}

export function ItemSkeleton() {
  return (
    <>
      <PhotoHeader />
      <SkeletonGroup style={styles.screen}>
        <Skeleton height={usePhotoHeight()} radius={0} />
        <View style={styles.details}>
          <Skeleton width="45%" />
          <Skeleton width="75%" height={20} />
          <Skeleton width="30%" height={28} />
          <ChartBlocks />
        </View>
      </SkeletonGroup>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  details: { gap: spacing.md, padding: spacing.lg },
  chart: { gap: spacing.md, paddingTop: spacing.md },
});
