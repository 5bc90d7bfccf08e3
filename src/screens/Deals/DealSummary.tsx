import { StyleSheet, View } from 'react-native';
import type { DealCard } from '../../api';
import { Price, Text } from '../../components';

type DealSummaryProps = { deal: DealCard; priceVariant: 'control' | 'header' };

export function DealSummary({ deal, priceVariant }: DealSummaryProps) {
  return (
    <View style={styles.summary}>
      <Text variant="caption" color="textSecondary" numberOfLines={1}>
        {deal.storeName}
      </Text>
      <Text weight="medium" numberOfLines={2}>
        {deal.title}
      </Text>
      <Price
        amount={deal.price}
        priorAmount={deal.oldPrice}
        currency={deal.currency}
        variant={priceVariant}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 1 },
});
