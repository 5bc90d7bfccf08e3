import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../libs/hooks/useFormatters';
import { ChartCanvas } from './ChartCanvas';
import { ChartCursor } from './ChartCursor';
import { computeChartGeometry, getAxisPrices } from './chartGeometry';
import { ChartLabels, LABEL_CHARACTER_WIDTH } from './ChartLabels';
import { getDuration, type PriceSeries } from './priceSeries';
import { TimeAxis } from './TimeAxis';
import { useMomentFormatter } from './useMomentFormatter';

export const CHART_HEIGHT = 164;

// Room around the plot for the point markers and the "Saved" and "Sold out" labels.
const PLOT_INSETS = { left: 10, top: 22, bottom: 18 };
const AXIS_GAP = 14;

type PriceChartProps = { series: PriceSeries; currency: string | null; targetPrice: number | null };

export function PriceChart({ series, currency, targetPrice }: PriceChartProps) {
  const { t } = useTranslation('item');
  const { formatAmount, formatDate, formatPrice } = useFormatters();
  const [width, setWidth] = useState(0);
  const duration = getDuration(series);
  const formatMoment = useMomentFormatter(duration);

  const axisLabels = [...getAxisPrices(series, targetPrice), targetPrice ?? 0].map(formatAmount);
  const axisWidth =
    AXIS_GAP + LABEL_CHARACTER_WIDTH * Math.max(...axisLabels.map(label => label.length));
  const geometry = computeChartGeometry(series, targetPrice, {
    left: PLOT_INSETS.left,
    right: width - axisWidth,
    top: PLOT_INSETS.top,
    bottom: CHART_HEIGHT - PLOT_INSETS.bottom,
  });

  const summary = t('history.summary', {
    startDate: formatDate(new Date(series.firstStep.startTime)),
    endDate: formatDate(new Date(series.lastStep.endTime)),
    price: formatPrice(series.lastStep.price, currency),
    lowest: formatPrice(series.lowestPrice, currency),
    highest: formatPrice(series.highestPrice, currency),
  });

  return (
    <View
      accessible
      testID="price-chart"
      role="img"
      aria-label={summary}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.canvas}>
        {width > 0 && (
          <>
            <ChartCanvas geometry={geometry} width={width} height={CHART_HEIGHT} />
            <ChartLabels geometry={geometry} targetPrice={targetPrice} />
          </>
        )}
        {duration > 0 && (
          <ChartCursor
            geometry={geometry}
            width={width}
            currency={currency}
            formatMoment={formatMoment}
          />
        )}
      </View>
      <TimeAxis
        series={series}
        width={Math.max(geometry.plot.right, 0)}
        formatMoment={formatMoment}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { height: CHART_HEIGHT },
});
