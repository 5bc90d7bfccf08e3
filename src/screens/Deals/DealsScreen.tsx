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
  const feed = useDealFeed();
  const picks = usePicks();
  const [explainedDeal, setExplainedDeal] = useState<DealCard | null>(null);
  const listRef = useRef<FlashListRef<DealCard>>(null);
  useScrollToTop(listRef);
  const openStores = () => navigation.navigate('Stores');

  const listHeader = (
    <>
      <PicksSection picks={picks} onExplain={setExplainedDeal} />
      <SectionHeader title={t('feed.title')}>
        <Chip label={t('feed.stores')} icon="storefront-outline" onPress={openStores} />
      </SectionHeader>
    </>
  );

  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <QueryView query={feed} skeleton={<DealsSkeleton />}>
        {deals =>
          deals.length === 0 ? (
            <EmptyFeed isFetching={feed.isFetching} onOpenStores={openStores} />
          ) : (
            <PagedList
 ref={listRef}
              query={feed}
              onRefresh={picks.refetch}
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
