import { HttpStatusCode } from 'axios';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, QueryView, Screen } from '../../components';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useItem } from '../../libs/hooks/useItems';
import { usePriceHistory } from '../../libs/hooks/usePrices';
import type { ScreenProps } from '../../navigation/routes';
import { hasErrorStatus } from '../../services/apiError';
import { ItemContent } from './ItemContent';
import { ItemFooter } from './ItemFooter';
import { ItemSkeleton } from './ItemSkeleton';

export function ItemDetailScreen({ navigation, route }: ScreenProps<'ItemDetail'>) {
  const { t } = useTranslation('item');
  const itemQuery = useItem(route.params.itemId);
  const historyQuery = usePriceHistory(route.params.itemId);
  const isOffline = useIsOffline();
  const item = itemQuery.data;

  if (hasErrorStatus(itemQuery.error, HttpStatusCode.NotFound)) {
    return (
      <Screen header={<Header />} scrollable>
        <EmptyState
          icons={['pricetag', 'heart-dislike', 'trash']}
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: () => navigation.popToTop() }}
        />
      </Screen>
    );
  }
  // The content and its skeleton start with the photo; the error and offline states need a header.
  const startsWithPhoto = item !== undefined || (itemQuery.error === null && !isOffline);
  return (
    <Screen
      fullBleed={startsWithPhoto}
      header={!startsWithPhoto && <Header />}
      footer={item && <ItemFooter item={item} />}
    >
      <QueryView query={itemQuery} skeleton={<ItemSkeleton />}>
        {data => <ItemContent key={data.id} item={data} historyQuery={historyQuery} />}
      </QueryView>
    </Screen>
  );
}
