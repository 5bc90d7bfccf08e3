import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../components';
import type { ScreenProps } from '../../navigation/routes';

export function useAddItemExits(allowLeaving: () => void) {
  const { t } = useTranslation('addItem');
  const navigation = useNavigation<ScreenProps<'AddItem'>['navigation']>();
  const showToast = useShowToast();

  return {
    leaveAfterSave() {
      allowLeaving();
      navigation.popTo('Tabs', { screen: 'Wishlist' });
    },
    openExistingItem(itemId: string) {
      allowLeaving();
      showToast({ message: t('duplicate') });
      navigation.replace('ItemDetail', { itemId });
    },
  };
}
