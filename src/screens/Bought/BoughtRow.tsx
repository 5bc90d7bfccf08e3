import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ItemSummary } from '../../api';
import { Button, IconButton, ListRow, Photo } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { useIsCompactScreen } from '../../libs/hooks/useIsCompactScreen';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { joinMetadata } from '../../libs/utils/text';

type BoughtRowProps = { item: ItemSummary; isRestoring: boolean; onRestore: () => void };

export function BoughtRow({ item, isRestoring, onRestore }: BoughtRowProps) {
  const { t } = useTranslation('wishlist');
  const { formatDate, formatPrice } = useFormatters();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isCompactScreen = useIsCompactScreen();
  const restoreLabel = t('bought.restoreItem', { title: item.title });
  const restoreProps = { pending: isRestoring, disabled: isOffline, onPress: onRestore };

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
        isCompactScreen ? (
          <IconButton
            icon="arrow-undo-outline"
            label={restoreLabel}
            variant="surface"
            {...restoreProps}
          />
        ) : (
          <Button
            label={t('bought.restore')}
            aria-label={restoreLabel}
            variant="secondary"
            size="small"
            {...restoreProps}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 60, height: 60 },
});
