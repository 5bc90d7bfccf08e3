import { useTranslation } from 'react-i18next';
import { Header, QueryView, Screen } from '../../components';
import { ItemFormSkeleton } from '../../components/ItemForm';
import { useItem } from '../../libs/hooks/useItems';
import type { ScreenProps } from '../../navigation/routes';
import { EditItemForm } from './EditItemForm';

export function EditItemScreen({ route }: ScreenProps<'EditItem'>) {
  const { t } = useTranslation('addItem');
  const itemQuery = useItem(route.params.itemId);
  const header = <Header title={t('editTitle')} leading="close" />;

  if (itemQuery.data) {
    return <EditItemForm key={itemQuery.data.id} item={itemQuery.data} header={header} />;
  }
  return (
    <Screen header={header} scrollable>
      <QueryView query={itemQuery} skeleton={<ItemFormSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
