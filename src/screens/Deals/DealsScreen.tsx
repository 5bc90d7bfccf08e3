import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DealCard } from '../../api';
import { Chip, PagedList, QueryView, Screen } from '../../components';
import { useDealFeed, usePicks } from '../../libs/hooks/useDeals';
import { spacing } from '../../libs/theme';
import { TabHeader } from '../../navigation/TabHeader';
import { BadgeExplanationSheet } from './BadgeExplanationSheet';
import { DealsSkeleton } from './DealsSkeleton';
import { EmptyFeed } from './EmptyFeed';
import { FeedCard } from './FeedCard';
import { PicksSection } from './PicksSection';
import { SectionHeader } from './SectionHeader';

export function DealsScreen() {
  const { t } = useTranslation('deals');
  const navigation = useNavigation();
  const feedQuery = useDealFeed();
  const picksQuery = usePicks();
  const [explainedDeal, setExplainedDeal] = useState<DealCard | null>(null);
  const listRef = useRef<FlashListRef<DealCard>>(null);
  useScrollToTop(listRef);
  const openStores = () => navigation.navigate('Stores');

  const listHeader = (
    <>
      <PicksSection query={picksQuery} onExplain={setExplainedDeal} />
      <SectionHeader title={t('feed.title')}>
        <Chip label={t('feed.stores')} icon="storefront-outline" onPress={openStores} />
      </SectionHeader>
    </>
  );

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <QueryView query={feedQuery} skeleton={<DealsSkeleton />}>
        {deals =>
          deals.length === 0 ? (
            <EmptyFeed isFetching={feedQuery.isFetching} onOpenStores={openStores} />
          ) : (
            <PagedList
              ref={listRef}
              query={feedQuery}
              onRefresh={picksQuery.refetch}
              data={deals}
              keyExtractor={deal => deal.id}
              renderItem={({ item }) => <FeedCard deal={item} onExplain={setExplainedDeal} />}
              ListHeaderComponent={listHeader}
              contentContainerStyle={styles.list}
            />
          )
        }
      </QueryView>
      {explainedDeal && (
        <BadgeExplanationSheet deal={explainedDeal} onClosed={() => setExplainedDeal(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
});
