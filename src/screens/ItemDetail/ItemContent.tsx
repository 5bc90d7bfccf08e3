import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import type { ItemDetail, PriceHistory } from '../../api';
import { Button, FieldMessage, Photo } from '../../components';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { spacing } from '../../libs/theme';
import { buildHistorySeries } from './chart/priceSeries';
import { ItemLinks } from './ItemLinks';
import { ItemMenu } from './ItemMenu';
import { ItemOverview } from './ItemOverview';
import { ChartSkeleton } from './ItemSkeleton';
import { PhotoHeader, usePhotoHeight } from './PhotoHeader';
import { PriceChangeList } from './PriceChangeList';
import { PriceHistorySection } from './PriceHistorySection';
import { TargetPriceRow } from './TargetPriceRow';

type HistoryQuery = UseQueryResult<PriceHistory>;
type ItemContentProps = { item: ItemDetail; historyQuery: HistoryQuery };

export function ItemContent({ item, historyQuery }: ItemContentProps) {
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const photoHeight = usePhotoHeight();
  const { data: history, dataUpdatedAt } = historyQuery;
  const series = useMemo(
    () => (history ? buildHistorySeries(history, dataUpdatedAt) : null),
    [history, dataUpdatedAt],
  );

  return (
    <>
      <PhotoHeader title={item.title} scrollOffset={scrollOffset}>
        <ItemMenu item={item} />
      </PhotoHeader>
      <Animated.ScrollView onScroll={handleScroll} keyboardShouldPersistTaps="handled">
        <Photo
          photo={item.photo}
          storeName={item.storeName}
          resolution="detail"
          style={[styles.photo, { height: photoHeight }]}
        />
        <View style={styles.sections}>
          <ItemOverview item={item} />
          {history ? (
            <PriceHistorySection item={item} history={history} series={series} />
          ) : (
            <MissingHistory query={historyQuery} />
          )}
          {item.priceTracked && item.status === 'active' && item.currentPrice !== null && (
            <TargetPriceRow item={item} currentPrice={Number(item.currentPrice)} />
          )}
          <ItemLinks item={item} />
          {series && <PriceChangeList series={series} currency={item.currency} />}
        </View>
      </Animated.ScrollView>
    </>
  );
}

function MissingHistory({ query }: { query: HistoryQuery }) {
  const { t } = useTranslation(['item', 'common']);
  const isOffline = useIsOffline();

  if (isOffline) {
    return <FieldMessage icon="cloud-offline-outline" message={t('history.offline')} />;
  }
  if (query.error === null) {
    return <ChartSkeleton />;
  }
  return (
    <>
      <FieldMessage tone="danger" message={t('history.loadFailed')} />
      <Button
        label={t('common:actions.retry')}
        variant="secondary"
        size="small"
        onPress={() => query.refetch()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: 0 },
  sections: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xl },
});
