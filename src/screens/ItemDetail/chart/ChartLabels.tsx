import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../../../components';
import { useFormatters } from '../../../libs/hooks/useFormatters';
import { type ChartGeometry, getCenteredLeft, isSavedLabelAbove } from './chartGeometry';

/** An upper estimate, which avoids a second layout pass to measure each label. */
export const LABEL_CHARACTER_WIDTH = 7.5;
const LABEL_HEIGHT = 16;
const SAVED_LABEL_WIDTH = 56;
const SAVED_LABEL_GAP = 6;
const BAND_LABEL_WIDTH = 80;

/** Labels sit at fixed positions, so they cannot grow; the figures and the change list do. */
export function ChartLabel(textProps: TextProps) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      allowFontScaling={false}
      numberOfLines={1}
      {...textProps}
    />
  );
}

type ChartLabelsProps = { geometry: ChartGeometry; targetPrice: number | null };

export function ChartLabels({ geometry, targetPrice }: ChartLabelsProps) {
  const { t } = useTranslation('item');
  const { formatAmount } = useFormatters();
  const { plot, savedPoint, targetY } = geometry;
  const visibleTicks = geometry.priceTicks.filter(
    ({ y }) => targetY === null || Math.abs(y - targetY) >= LABEL_HEIGHT,
  );
  const [widestBand] = [...geometry.soldOutBands].sort((a, b) => b.width - a.width);
  const savedLabelOffset = isSavedLabelAbove(geometry, SAVED_LABEL_WIDTH)
    ? -SAVED_LABEL_GAP - LABEL_HEIGHT
    : SAVED_LABEL_GAP;
  const getAxisStyle = (y: number) => [styles.axisLabel, { top: y - LABEL_HEIGHT / 2 }];

  return (
    <>
      {visibleTicks.map(({ price, y }) => (
        <ChartLabel key={price} style={getAxisStyle(y)}>
          {formatAmount(price)}
        </ChartLabel>
      ))}
      {targetPrice !== null && targetY !== null && (
        <ChartLabel color="success" weight="bold" style={getAxisStyle(targetY)}>
          {formatAmount(targetPrice)}
        </ChartLabel>
      )}
      {savedPoint && (
        <ChartLabel
          color="text"
          weight="semibold"
          style={[styles.savedLabel, { top: savedPoint.y + savedLabelOffset }]}
        >
          {t('history.saved')}
        </ChartLabel>
      )}
      {widestBand && (
        <ChartLabel
          align="center"
          style={[
            styles.bandLabel,
            {
              left: getCenteredLeft(
                widestBand.x + widestBand.width / 2,
                BAND_LABEL_WIDTH,
                plot.right + BAND_LABEL_WIDTH / 4,
              ),
            },
          ]}
        >
          {t('history.soldOut')}
        </ChartLabel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  axisLabel: { position: 'absolute', right: 0 },
  savedLabel: { position: 'absolute', left: 2 },
  bandLabel: { position: 'absolute', bottom: 0, width: BAND_LABEL_WIDTH, fontSize: 11 },
});
