import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  DiscardDialog,
  EmptyState,
  FieldMessage,
  Header,
  PagedList,
  QueryView,
  Screen,
  SearchField,
  useDiscardGuard,
} from '../../components';
import { COLUMN_COUNT, GridSkeleton, gridStyles } from '../../components/PhotoGrid';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useAddGifts, useGiftCandidates } from '../../libs/hooks/useEvents';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useSearchText } from '../../libs/hooks/useSearchText';
import { spacing } from '../../libs/theme';
import { toggleValue } from '../../libs/utils/arrays';
import type { ScreenProps } from '../../navigation/routes';
import { CandidateCard } from './CandidateCard';

export function GiftPickerScreen({ navigation, route }: ScreenProps<'GiftPicker'>) {
  const { t } = useTranslation(['events', 'wishlist']);
  const getErrorMessage = useErrorMessage('events');
  const isOffline = useIsOffline();
  const { searchText, setSearchText, search } = useSearchText();
  // In selection order, which becomes the order of the new gifts.
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const candidatesQuery = useGiftCandidates(route.params.eventId, search);
  const addGifts = useAddGifts(route.params.eventId);

  const hasNoItems =
    candidatesQuery.data?.length === 0 && search === '' && !candidatesQuery.isPlaceholderData;
  const selectedCount = selectedIds.length;
  const discardGuard = useDiscardGuard(selectedCount > 0);

  const toggleItem = (itemId: string) => setSelectedIds(ids => toggleValue(ids, itemId));

  const handleAdded = () => {
    discardGuard.allowLeaving();
    navigation.goBack();
  };

  const header = <Header title={t('gifts.add')} leading="close" />;
  if (hasNoItems) {
    const showWishlist = () => navigation.popTo('Tabs', { screen: 'Wishlist' });
    return (
      <Screen header={header} scrollable>
        <EmptyState
          icons={['link-outline', 'heart', 'gift-outline']}
          title={t('picker.empty.title')}
          message={t('picker.empty.message')}
          action={{ label: t('picker.empty.action'), onPress: showWishlist }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      {addGifts.error && <FieldMessage tone="danger" message={getErrorMessage(addGifts.error)} />}
      <Button
        label={
          selectedCount > 0 ? t('picker.submit', { count: selectedCount }) : t('picker.prompt')
        }
        disabled={isOffline || selectedCount === 0}
        pending={addGifts.isPending}
        onPress={() => addGifts.mutate(selectedIds, { onSuccess: handleAdded })}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <SearchField value={searchText} onChangeText={setSearchText} style={styles.search} />
      <QueryView query={candidatesQuery} skeleton={<GridSkeleton />}>
        {candidates => (
          <PagedList
            query={candidatesQuery}
            data={candidates}
            numColumns={COLUMN_COUNT}
            keyExtractor={candidate => candidate.itemId}
            renderItem={({ item: candidate }) => (
              <CandidateCard
                candidate={candidate}
                isSelected={selectedIds.includes(candidate.itemId)}
                onPress={() => toggleItem(candidate.itemId)}
              />
            )}
            contentContainerStyle={candidates.length > 0 ? gridStyles.grid : styles.emptyGrid}
            ListEmptyComponent={
              <EmptyState
                icons={['pricetag-outline', 'search', 'gift-outline']}
                title={t('wishlist:noMatches.title')}
                message={t('wishlist:noMatches.message')}
              />
            }
          />
        )}
      </QueryView>
      <DiscardDialog guard={discardGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  emptyGrid: { flexGrow: 1 },
});
