import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  Header,
  ListSkeleton,
  PagedList,
  QueryView,
  Screen,
  Text,
  useShowToast,
} from '../../components';
import { useAccount } from '../../libs/hooks/useAccount';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useItems, useMarkItemBought, useRestoreItem } from '../../libs/hooks/useItems';
import { spacing } from '../../libs/theme';
import { BoughtRow } from './BoughtRow';

export function BoughtScreen() {
  const { t } = useTranslation('wishlist');
  const showToast = useShowToast();
  const showErrorToast = useErrorToast();
  const itemsQuery = useItems({ status: 'bought' });
  const itemLimit = useAccount().data?.itemLimit;
  const restoreItem = useRestoreItem();
  const markItemBought = useMarkItemBought();

  // Promises, not mutate's callbacks, which do not run once the user has left this screen.
  const handleRestore = (itemId: string) => {
    const undoRestore = () => markItemBought.mutateAsync(itemId).catch(showErrorToast);
    restoreItem
      .mutateAsync(itemId)
      .then(
        () => showToast({ message: t('bought.restored'), onUndo: undoRestore }),
        showErrorToast,
      );
  };

  return (
    <Screen header={<Header title={t('bought.title')} />}>
      <QueryView query={itemsQuery} skeleton={<ListSkeleton />}>
        {items => (
          <PagedList
            query={itemsQuery}
            data={items}
            keyExtractor={item => item.id}
            renderItem={({ item }) => (
              <BoughtRow
                item={item}
                isRestoring={restoreItem.isPending && restoreItem.variables === item.id}
                onRestore={() => handleRestore(item.id)}
              />
            )}
            contentContainerStyle={styles.content}
            ListHeaderComponent={
              itemLimit && items.length > 0 ? (
                <Text variant="metadata" color="textSecondary" style={styles.limitNote}>
                  {t('bought.limitNote', { limit: itemLimit })}
                </Text>
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                icons={['heart-outline', 'bag-check', 'arrow-undo-outline']}
                title={t('bought.empty.title')}
                message={t('bought.empty.message')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  limitNote: { paddingBottom: spacing.sm },
});
