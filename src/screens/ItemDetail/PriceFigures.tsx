import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { createStyles, radii, spacing } from '../../libs/theme';
import type { PriceSeries } from './chart/priceSeries';

type PriceFiguresProps = { series: PriceSeries; savedPrice: number; currency: string | null };

export function PriceFigures({ series, savedPrice, currency }: PriceFiguresProps) {
  const { t } = useTranslation('item');
  const { formatPrice } = useFormatters();
  const styles = useStyles();
  const figures = [
    { label: t('history.lowest'), price: series.lowestPrice },
    { label: t('history.highest'), price: series.highestPrice },
    { label: t('history.savedAt'), price: savedPrice },
  ];

  return (
    <View style={styles.card}>
      {figures.map(({ label, price }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="metadata" color="textSecondary">
            {label}
          </Text>
          <Text weight="bold">{formatPrice(price, currency)}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  figure: { flexGrow: 1 },
}));
