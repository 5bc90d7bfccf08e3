import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ItemSummary } from '../../api';
import { FloatingAddButton, PagedList, QueryView, Screen } from '../../components';
import { COLUMN_COUNT, GridSkeleton, gridStyles } from '../../components/PhotoGrid';
import { useAccount } from '../../libs/hooks/useAccount';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useItemCounts, useItems } from '../../libs/hooks/useItems';
import { sizes } from '../../libs/theme';
import { TabHeader } from '../../navigation/TabHeader';
import { ItemCard } from './ItemCard';
import { useOpenAddItem } from './useOpenAddItem';
import { useWishlistFilters, type WishlistScreenProps } from './useWishlistFilters';
import { WishlistEmptyState } from './WishlistEmptyState';
import { WishlistSummary } from './WishlistSummary';
import { WishlistToolbar } from './WishlistToolbar';

export function WishlistScreen(screenProps: WishlistScreenProps) {
  const { t } = useTranslation('wishlist');
  const isOffline = useIsOffline();
  const { openAddItem, openAddItemFromClipboard } = useOpenAddItem();
  const filters = useWishlistFilters(screenProps);
  const { collectionId, search, sort } = filters;
  const itemsQuery = useItems({ collectionId, search, sort });
  const countsQuery = useItemCounts();
  const accountQuery = useAccount();

  const gridRef = useRef<FlashListRef<ItemSummary>>(null);
  useScrollToTop(gridRef);
  useEffect(() => {
    gridRef.current?.scrollToTop();
  }, [collectionId, search, sort]);

  const account = accountQuery.data;
  const isFiltered = collectionId !== undefined || search !== '';
  const hasNoItems = account?.itemCount === 0 && itemsQuery.data?.length === 0 && !isFiltered;
  // The count covers the whole wishlist, so it would mislead above a filtered grid.
  const cheaperCount = isFiltered ? 0 : (countsQuery.data?.cheaperCount ?? 0);

  const refreshCounts = () => {
    countsQuery.refetch();
    accountQuery.refetch();
  };

  return (
    <Screen
      header={<TabHeader title={t('title')} />}
      floatingAction={
        <FloatingAddButton
          label={t('addItem')}
          disabled={isOffline}
          onPress={() => openAddItem()}
        />
      }
    >
      {!hasNoItems && <WishlistToolbar filters={filters} />}
      {account && <WishlistSummary account={account} cheaperCount={cheaperCount} />}
      <QueryView query={itemsQuery} skeleton={<GridSkeleton />}>
        {items => (
          <PagedList
            ref={gridRef}
            query={itemsQuery}
            onRefresh={refreshCounts}
            data={items}
            numColumns={COLUMN_COUNT}
            keyExtractor={item => item.id}
            renderItem={renderItemCard}
            contentContainerStyle={items.length > 0 ? styles.grid : styles.emptyGrid}
            ListEmptyComponent={
              itemsQuery.isPlaceholderData ? (
                <GridSkeleton />
              ) : (
                <WishlistEmptyState filters={filters} onPasteLink={openAddItemFromClipboard} />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function renderItemCard({ item }: { item: ItemSummary }) {
  return <ItemCard item={item} />;
}

const styles = StyleSheet.create({
  grid: { ...gridStyles.grid, paddingBottom: sizes.floatingButtonClearance },
  emptyGrid: { flexGrow: 1 },
});
