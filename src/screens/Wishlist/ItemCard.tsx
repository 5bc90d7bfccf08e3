import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ItemSummary } from '../../api';
import { Badge, Photo, Price, Text, Touchable } from '../../components';
import { gridStyles } from '../../components/PhotoGrid';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { joinAccessibleName } from '../../libs/utils/text';

export function ItemCard({ item }: { item: ItemSummary }) {
  const { t } = useTranslation('wishlist');
  const { formatPrice } = useFormatters();
  const navigation = useNavigation();

  const price = item.price === null ? t('card.noPrice') : formatPrice(item.price, item.currency);
  const drop = item.dropAmount && formatPrice(item.dropAmount, item.currency);
  const stockNoteKey = getStockNoteKey(item);
  const stockNote = stockNoteKey && t(stockNoteKey);
  const accessibleName = joinAccessibleName([
    item.title,
    price,
    drop && t('card.cheaperBy', { amount: drop }),
    stockNote,
    item.storeName,
  ]);

  return (
    <Touchable
      aria-label={accessibleName}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      style={gridStyles.cell}
    >
      <Photo
        photo={item.photo}
        storeName={item.storeName}
        style={gridStyles.photo}
        badge={
          <>
            {stockNote && <Badge label={stockNote} tone="photoNeutral" />}
            {drop && <Badge label={drop} icon="arrow-down" tone="photoDrop" />}
          </>
        }
      />
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {item.storeName}
        </Text>
        <Text weight="medium" numberOfLines={2}>
          {item.title}
        </Text>
        {item.price === null ? (
          <Text variant="metadata" color="textSecondary">
            {price}
          </Text>
        ) : (
          <Price amount={item.price} currency={item.currency} priorAmount={item.priceBeforeDrop} />
        )}
      </View>
    </Touchable>
  );
}

function getStockNoteKey({ inStock, isBackInStock }: ItemSummary) {
  if (inStock === false) {
    return 'card.soldOut';
  }
  return isBackInStock ? 'card.backInStock' : null;
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
});
