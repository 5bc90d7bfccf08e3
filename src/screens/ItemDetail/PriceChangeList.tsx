import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, type IconName, Text } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { type ColorName, createStyles, radii, spacing, useTheme } from '../../libs/theme';
import type { PriceSeries } from './chart/priceSeries';
import { listPriceEvents, type PriceEvent, type PriceEventKind } from './priceEvents';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_EXPANSION = 30;

const MARKERS: Record<PriceEventKind, { icon: IconName; color: ColorName; fill: ColorName }> = {
  first: { icon: 'heart', color: 'accentText', fill: 'accentSurface' },
  fell: { icon: 'arrow-down', color: 'success', fill: 'successSurface' },
  rose: { icon: 'arrow-up', color: 'text', fill: 'surface' },
  soldOut: { icon: 'close', color: 'textSecondary', fill: 'surface' },
  restocked: { icon: 'cube-outline', color: 'text', fill: 'surface' },
};

type PriceChangeListProps = { series: PriceSeries; currency: string | null };

/** The chart as text, which is also how a screen reader reaches each change. */
export function PriceChangeList({ series, currency }: PriceChangeListProps) {
  const { t } = useTranslation('item');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const events = listPriceEvents(series.steps);

  if (events.length === 1) {
    return null;
  }
  return (
    <View>
      <Text weight="semibold" role="heading">
        {t('changes.title')}
      </Text>
      <View role="list">
        {events.slice(0, rowCount).map(event => (
          <PriceEventRow key={`${event.time}:${event.kind}`} event={event} currency={currency} />
        ))}
      </View>
      {events.length > rowCount && (
        <Button
          label={t('changes.showMore')}
          variant="link"
          size="small"
          onPress={() => setRowCount(rowCount + ROWS_PER_EXPANSION)}
        />
      )}
    </View>
  );
}

function PriceEventRow({ event, currency }: { event: PriceEvent; currency: string | null }) {
  const { t } = useTranslation('item');
  const { formatDayHeading, formatPrice } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon, color, fill } = MARKERS[event.kind];

  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={[styles.marker, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <View style={styles.description}>
        <Text weight="medium">
          {t(`changes.kinds.${event.kind}`, { amount: formatPrice(event.amount, currency) })}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {formatDayHeading(new Date(event.time))}
        </Text>
      </View>
      <Text weight="semibold">{formatPrice(event.price, currency)}</Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  description: { flex: 1 },
}));
