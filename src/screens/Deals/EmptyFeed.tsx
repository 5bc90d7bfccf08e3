import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { DealStore } from '../../api';
import { EmptyState, QueryView } from '../../components';
import { useStores } from '../../libs/hooks/useStores';
import { DealsSkeleton } from './DealsSkeleton';

type EmptyFeedProps = { isFetching: boolean; onOpenStores: () => void };

function getEmptyCause(stores: DealStore[]): 'noStores' | 'allHidden' | 'noDeals' {
  const followedStores = stores.filter(store => store.followed);
  if (followedStores.length === 0) {
    return 'noStores';
  }
  return followedStores.every(store => store.hidden) ? 'allHidden' : 'noDeals';
}

export function EmptyFeed({ isFetching, onOpenStores }: EmptyFeedProps) {
  const { t } = useTranslation('deals');

  const renderCause = (stores: DealStore[]) => {
    const cause = getEmptyCause(stores);
    // Just after the first store is followed, the cached feed is still empty.
    if (cause === 'noDeals' && isFetching) {
      return <DealsSkeleton />;
    }
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icons={['storefront-outline', 'pricetag', 'trending-down']}
          title={t(`empty.${cause}.title`)}
          message={t(`empty.${cause}.message`)}
          action={{
            label: t(`empty.${cause}.action`),
            icon: 'storefront-outline',
            onPress: onOpenStores,
          }}
        />
      </ScrollView>
    );
  };

  return (
    <QueryView query={useStores()} skeleton={<DealsSkeleton />}>
      {renderCause}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
