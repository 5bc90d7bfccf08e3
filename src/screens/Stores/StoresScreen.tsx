import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import type { Country, DealStore } from '../../api';
import { EmptyState, Header, ListSkeleton, QueryView, Screen, Text } from '../../components';
import { useStores } from '../../libs/hooks/useStores';
import { spacing } from '../../libs/theme';
import { STORE_AVATAR_SIZE, StoreRow } from './StoreRow';

const COUNTRIES: Country[] = ['PL', 'UA', 'other'];

function groupByCountry(stores: DealStore[]) {
  return COUNTRIES.map(country => ({
    key: country,
    data: stores.filter(store => store.country === country),
  })).filter(section => section.data.length > 0);
}

export function StoresScreen() {
  const { t } = useTranslation('deals');

  return (
    <Screen header={<Header leading="back" title={t('stores.title')} />}>
      <QueryView
        query={useStores()}
        skeleton={<ListSkeleton rowCount={8} photoSize={STORE_AVATAR_SIZE} />}
      >
        {stores => <StoreList stores={stores} />}
      </QueryView>
    </Screen>
  );
}

function StoreList({ stores }: { stores: DealStore[] }) {
  const { t } = useTranslation('deals');

  return (
    <SectionList
      sections={groupByCountry(stores)}
      initialNumToRender={20}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <Text variant="header" role="heading" style={styles.country}>
          {t(`stores.countries.${section.key}`)}
        </Text>
      )}
      renderItem={({ item }) => <StoreRow store={item} />}
      ListEmptyComponent={
        <EmptyState
          icons={['pricetag-outline', 'storefront', 'trending-down']}
          title={t('stores.empty.title')}
          message={t('stores.empty.message')}
        />
      }
      ListFooterComponent={
        stores.length > 0 ? (
          <Text variant="metadata" color="textSecondary" style={styles.note}>
            {t('stores.note')}
          </Text>
        ) : null
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: spacing.lg },
  country: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  note: { paddingVertical: spacing.lg },
});
