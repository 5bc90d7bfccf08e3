import { useTranslation } from 'react-i18next';
import type { PriceHistory } from '../../api';
import { FieldMessage } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { getDuration, type PriceSeries } from './chart/priceSeries';

type PriceNoteProps = { history: PriceHistory; series: PriceSeries };

/** One sentence on how the current price compares with the whole history. */
export function PriceNote({ history, series }: PriceNoteProps) {
  const { t } = useTranslation('item');
  const { formatDate, formatPrice, formatRelativeDay } = useFormatters();
  const { firstStep, lastStep, lowestPrice, highestPrice } = series;

  if (getDuration(series) === 0 && history.nextCheckAt !== null) {
    const nextCheck = new Date(Math.max(Date.parse(history.nextCheckAt), Date.now()));
    const message = t('history.notes.firstPoint', { day: formatRelativeDay(nextCheck) });
    return <FieldMessage icon="pulse" tone="success" message={message} />;
  }
  if (lowestPrice === highestPrice) {
    const date = formatDate(new Date(firstStep.startTime));
    return <FieldMessage icon="pulse" message={t('history.notes.flat', { date })} />;
  }
  if (lastStep.price === lowestPrice) {
    return <FieldMessage icon="trending-down" tone="success" message={t('history.notes.lowest')} />;
  }
  const amount = formatPrice(lastStep.price - lowestPrice, history.currency);
  return <FieldMessage icon="pulse" message={t('history.notes.aboveLowest', { amount })} />;
}
