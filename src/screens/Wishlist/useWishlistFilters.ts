import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import type { ItemSort } from '../../api';
import { useCollections } from '../../libs/hooks/useCollections';
import { useSearchText } from '../../libs/hooks/useSearchText';
import type { TabParamList } from '../../navigation/routes';

export const DEFAULT_SORT: ItemSort = 'newest';

export type WishlistScreenProps = BottomTabScreenProps<TabParamList, 'Wishlist'>;

/** The collection filter is a route parameter, so that the Collections screen can set it. */
export function useWishlistFilters({ navigation, route }: WishlistScreenProps) {
  const collections = useCollections().data ?? [];
  const { searchText, setSearchText, search } = useSearchText();
  const [sort, setSort] = useState<ItemSort>(DEFAULT_SORT);

  // The selection lapses when its collection is deleted.
  const collectionId = collections.find(({ id }) => id === route.params?.collectionId)?.id;
  const setCollectionId = (id: string | undefined) => navigation.setParams({ collectionId: id });

  const clearFilters = () => {
    setSearchText('');
    setCollectionId(undefined);
  };

  return {
    collections,
    searchText,
    search,
    sort,
    collectionId,
    setSearchText,
    setSort,
    setCollectionId,
    clearFilters,
  };
}

export type WishlistFilters = ReturnType<typeof useWishlistFilters>;
