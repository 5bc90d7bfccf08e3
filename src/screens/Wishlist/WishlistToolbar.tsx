import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ItemSort } from '../../api';
import { Chip, IconButton, OptionSheet, SearchField } from '../../components';
import { spacing } from '../../libs/theme';
import { DEFAULT_SORT, type WishlistFilters } from './useWishlistFilters';

const SORTS: ItemSort[] = ['newest', 'biggest_drop', 'price'];

export function WishlistToolbar({ filters }: { filters: WishlistFilters }) {
  const { t } = useTranslation(['wishlist', 'collections']);
  const navigation = useNavigation();
  const [isSortSheetVisible, setIsSortSheetVisible] = useState(false);

  return (
    <View style={styles.toolbar}>
      <View style={styles.controls}>
        <SearchField
          value={filters.searchText}
          onChangeText={filters.setSearchText}
          style={styles.search}
        />
        <IconButton
          icon="swap-vertical-outline"
          label={t('sort.title')}
          variant="surface"
          showDot={filters.sort !== DEFAULT_SORT}
          onPress={() => setIsSortSheetVisible(true)}
        />
        <IconButton
          icon="albums-outline"
          label={t('collections:title')}
          variant="surface"
          onPress={() => navigation.navigate('Collections')}
        />
      </View>
      {filters.collections.length > 0 && <CollectionChips filters={filters} />}
      <OptionSheet
        visible={isSortSheetVisible}
        title={t('sort.title')}
        onClose={() => setIsSortSheetVisible(false)}
        options={SORTS.map(sort => ({
          label: t(`sort.${sort}`),
          selected: sort === filters.sort,
          onSelect: () => filters.setSort(sort),
        }))}
      />
    </View>
  );
}

function CollectionChips({ filters }: { filters: WishlistFilters }) {
  const { t } = useTranslation('wishlist');
  const choices = [{ id: undefined, name: t('allItems') }, ...filters.collections];

  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('collectionFilter')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      // Every mounted chip renders again when a page of items loads.
      windowSize={3}
      contentContainerStyle={styles.controls}
      data={choices}
      keyExtractor={({ id }) => id ?? 'all'}
      renderItem={({ item: { id, name } }) => (
        <Chip
          role="radio"
          label={name}
          selected={id === filters.collectionId}
          onPress={() => filters.setCollectionId(id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingVertical: spacing.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  search: { flex: 1 },
});
