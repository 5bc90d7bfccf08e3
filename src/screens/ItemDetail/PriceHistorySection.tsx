import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ItemDetail, PriceHistory } from '../../api';
import { SegmentedControl, Text } from '../../components';
import { sizes, spacing } from '../../libs/theme';
import { PriceChart } from './chart/PriceChart';
import {
  CHART_RANGES,
  type ChartRange,
  clipSeries,
  getDuration,
  type PriceSeries,
} from './chart/priceSeries';
import { PriceFigures } from './PriceFigures';
import { PriceNote } from './PriceNote';
import { TrackingNotice } from './TrackingNotice';

type PriceHistorySectionProps = {
  item: ItemDetail;
  history: PriceHistory;
  series: PriceSeries | null;
};

export function PriceHistorySection({ item, history, series }: PriceHistorySectionProps) {
  const { status, canCheckAgain } = history;
  const isActive = status === 'active';

  return (
    <View style={styles.section}>
      {(!isActive || series === null) && (
        <TrackingNotice
          itemId={item.id}
          kind={isActive ? 'awaitingPrice' : status}
          canCheckAgain={canCheckAgain}
        />
      )}
      {series && <RangedChart item={item} series={series} />}
      {series && isActive && <PriceNote history={history} series={series} />}
    </View>
  );
}

function RangedChart({ item, series }: { item: ItemDetail; series: PriceSeries }) {
  const { t } = useTranslation('item');
  const [range, setRange] = useState<ChartRange>('all');
  const visibleSeries = clipSeries(series, range);
  const hasSeveralChecks = getDuration(series) > 0;

  return (
    <View>
      <View style={styles.heading}>
        <Text weight="semibold" role="heading" style={styles.title}>
          {t('history.title')}
        </Text>
        {hasSeveralChecks && (
          <SegmentedControl
            label={t('history.period')}
            value={range}
            onChange={setRange}
            options={CHART_RANGES.map(value => ({
              value,
              label: t(`history.ranges.${value}`),
              accessibilityLabel: t(`history.rangeNames.${value}`),
            }))}
          />
        )}
      </View>
      <View style={styles.section}>
        <PriceChart
          series={visibleSeries}
          currency={item.currency}
          targetPrice={item.targetPrice === null ? null : Number(item.targetPrice)}
        />
        {hasSeveralChecks && (
          <PriceFigures
            series={visibleSeries}
            savedPrice={Number(item.savedPrice ?? series.firstStep.price)}
            currency={item.currency}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  heading: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
