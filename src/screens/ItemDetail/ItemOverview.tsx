import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ItemDetail } from '../../api';
import { Badge, Price, Text } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { spacing } from '../../libs/theme';
import { joinMetadata } from '../../libs/utils/text';

export function ItemOverview({ item }: { item: ItemDetail }) {
  const { t } = useTranslation('item');
  const { formatPrice, formatTimeAgo } = useFormatters();
  const { price, dropAmount, currency, lastCheckedAt } = item;
  const checked = lastCheckedAt && t('checked', { time: formatTimeAgo(new Date(lastCheckedAt)) });

  return (
    <View style={styles.overview}>
      <View style={styles.storeRow}>
        <Text variant="metadata" color="textSecondary" numberOfLines={2} style={styles.store}>
          {joinMetadata([item.storeName, checked])}
        </Text>
        <StatusBadge item={item} />
      </View>
      <Text variant="title" role="heading" selectable>
        {item.title}
      </Text>
      {price !== null && (
        <View style={styles.priceRow}>
          <Price amount={price} currency={currency} variant="display" />
          {dropAmount !== null && (
            <Badge
              tone="success"
              icon="arrow-down"
              label={t('dropSinceSaved', { amount: formatPrice(dropAmount, currency) })}
              style={styles.badge}
            />
          )}
          {item.currentPrice === null && (
            <Text variant="metadata" color="textSecondary">
              {t('typedPrice')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

function StatusBadge({ item }: { item: ItemDetail }) {
  const { t } = useTranslation('item');

  if (item.status === 'bought') {
    return <Badge tone="accent" icon="checkmark" label={t('bought')} style={styles.badge} />;
  }
  // The stock state of an item that is no longer checked may be long out of date.
  if (item.inStock === null || !item.priceTracked) {
    return null;
  }
  return (
    <Badge
      tone={item.inStock ? 'success' : 'neutral'}
      label={t(item.inStock ? 'inStock' : 'soldOut')}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  overview: { gap: 2 },
  storeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  store: { flex: 1 },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  badge: { alignSelf: 'center' },
});
