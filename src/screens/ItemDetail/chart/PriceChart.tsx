import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../libs/hooks/useFormatters';
import { spacing } from '../../../libs/theme';
import { countCalendarDays } from '../../../libs/utils/dates';
import { ChartCanvas } from './ChartCanvas';
import { ChartCursor } from './ChartCursor';
import { computeChartGeometry, getAxisPrices, getTimeTicks } from './chartGeometry';
import { ChartLabel, ChartLabels } from './ChartLabels';
import { DAY_MS, getDuration, type PriceSeries } from './priceSeries';

export const CHART_HEIGHT = 164;

// Room around the plot for the point markers and the "Saved" and "Sold out" labels.
const PLOT_INSETS = { left: 10, top: 22, bottom: 18 };
const AXIS_GAP = 14;
const AXIS_CHARACTER_WIDTH = 7.5;
// Over a shorter time, dates alone would repeat along the axis.
const MIN_DURATION_FOR_DATES_MS = 2 * DAY_MS;

type PriceChartProps = { series: PriceSeries; currency: string | null; targetPrice: number | null };

export function PriceChart({ series, currency, targetPrice }: PriceChartProps) {
  const { t } = useTranslation('item');
  const { formatAmount, formatDate, formatPrice, formatTime } = useFormatters();
  const [width, setWidth] = useState(0);
  const duration = getDuration(series);

  const axisLabels = [...getAxisPrices(series, targetPrice), targetPrice ?? 0].map(formatAmount);
  const axisWidth =
    AXIS_GAP + AXIS_CHARACTER_WIDTH * Math.max(...axisLabels.map(label => label.length));
  const geometry = computeChartGeometry(series, targetPrice, {
    left: PLOT_INSETS.left,
    right: width - axisWidth,
    top: PLOT_INSETS.top,
    bottom: CHART_HEIGHT - PLOT_INSETS.bottom,
  });

  const formatMoment = (time: number) => {
    const date = new Date(time);
    const isToday = countCalendarDays(date, new Date()) === 0;
    const day = isToday ? t('history.today') : formatDate(date, 'short');
    return duration < MIN_DURATION_FOR_DATES_MS ? `${day}, ${formatTime(date)}` : day;
  };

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
      <View style={[styles.timeAxis, { marginRight: axisWidth }]}>
        {[...new Set(getTimeTicks(series).map(formatMoment))].map(label => (
          <ChartLabel key={label}>{label}</ChartLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { height: CHART_HEIGHT },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
});
