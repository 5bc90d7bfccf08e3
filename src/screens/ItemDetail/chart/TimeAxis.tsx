import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../libs/theme';
import { ChartLabel, LABEL_CHARACTER_WIDTH } from './ChartLabels';
import type { PriceSeries } from './priceSeries';
import type { MomentFormatter } from './useMomentFormatter';

type TimeAxisProps = { series: PriceSeries; width: number; formatMoment: MomentFormatter };

export function TimeAxis({ series, width, formatMoment }: TimeAxisProps) {
  const { startTime } = series.firstStep;
  const { endTime } = series.lastStep;
  const start = formatMoment(startTime);
  const middle = formatMoment((startTime + endTime) / 2);
  const end = formatMoment(endTime);
  const characterCount = middle.length + 2 * Math.max(start.length, end.length);
  const showsMiddle =
    middle !== start && middle !== end && characterCount * LABEL_CHARACTER_WIDTH <= width;

  return (
    <View style={[styles.axis, { width }]}>
      <ChartLabel style={styles.edgeLabel}>{start}</ChartLabel>
      {showsMiddle && <ChartLabel>{middle}</ChartLabel>}
      <ChartLabel align="right" style={styles.edgeLabel}>
        {endTime > startTime && end}
      </ChartLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', marginTop: spacing.xs },
  edgeLabel: { flex: 1 },
});
