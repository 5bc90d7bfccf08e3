import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../libs/hooks/useFormatters';
import { spacing } from '../libs/theme';
import { Text } from './Text';

type PriceProps = {
  amount: string;
  currency: string | null;
  /** Shown crossed out. */
  priorAmount?: string | null;
  variant?: 'control' | 'header' | 'display';
};

export function Price({ amount, currency, priorAmount, variant = 'control' }: PriceProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const priorPrice = priorAmount ? formatPrice(priorAmount, currency) : null;

  return (
    <View style={styles.row}>
      <Text variant={variant} weight="bold">
        {formatPrice(amount, currency)}
      </Text>
      {priorPrice !== null && (
        <Text
          variant="metadata"
          color="textSecondary"
          aria-label={t('price.previous', { price: priorPrice })}
          style={styles.priorPrice}
        >
          {priorPrice}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  priorPrice: { textDecorationLine: 'line-through' },
});
