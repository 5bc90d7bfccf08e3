import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components';
import type { ScreenProps, StackParamList } from '../../navigation/routes';

// A link can be shared while one of these is open, and closing it would discard the user's work.
const FORM_ROUTES: (keyof StackParamList)[] = ['EditItem', 'EventForm', 'GiftPicker'];

export function useAddItemExits(allowLeaving: () => void) {
  const { t } = useTranslation('addItem');
  const navigation = useNavigation<ScreenProps<'AddItem'>['navigation']>();
  const showToast = useShowToast();

  return {
    leaveAfterSave() {
      allowLeaving();
      if (navigation.getState().routes.some(({ name }) => FORM_ROUTES.includes(name))) {
        navigation.goBack();
      } else {
        navigation.popTo('Tabs', { screen: 'Wishlist' });
      }
    },
    openExistingItem(itemId: string) {
      allowLeaving();
      showToast({ message: t('duplicate') });
      navigation.replace('ItemDetail', { itemId });
    },
  };
}
