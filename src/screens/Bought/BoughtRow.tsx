import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ItemSummary } from '../../api';
import { Button, ListRow, Photo } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { joinMetadata } from '../../libs/utils/text';

type BoughtRowProps = { item: ItemSummary; isRestoring: boolean; onRestore: () => void };

export function BoughtRow({ item, isRestoring, onRestore }: BoughtRowProps) {
  const { t } = useTranslation('wishlist');
  const { formatDate, formatPrice } = useFormatters();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  return (
    <ListRow
      title={item.title}
      subtitle={joinMetadata([
        item.price && formatPrice(item.price, item.currency),
        item.boughtAt && formatDate(new Date(item.boughtAt), 'short'),
      ])}
      leading={<Photo photo={item.photo} storeName={item.storeName} style={styles.photo} />}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      trailing={
        <Button
          label={t('bought.restore')}
          aria-label={t('bought.restoreItem', { title: item.title })}
          variant="secondary"
          size="small"
          pending={isRestoring}
          disabled={isOffline}
          onPress={onRestore}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 60, height: 60 },
});
