import Clipboard from '@react-native-clipboard/clipboard';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../libs/hooks/useAccount';
import { usePaywall } from '../../libs/hooks/usePaywall';

/** Opens Add item. At the item limit Paywall opens first, and Add item follows a purchase. */
export function useOpenAddItem() {
  const navigation = useNavigation();
  const openPaywall = usePaywall();
  // Before the account has loaded, Add item opens and the server enforces the limit on save.
  const canAddItem = useAccount().data?.canAddItem ?? true;

  const openAddItem = async (text?: string) => {
    if (canAddItem || (await openPaywall())) {
      navigation.navigate('AddItem', { text });
    }
  };

  const openAddItemFromClipboard = async () => {
    // When the user refuses clipboard access, the form opens empty.
    const text = await Clipboard.getString().catch(() => '');
    await openAddItem(text || undefined);
  };

  return { openAddItem, openAddItemFromClipboard };
}
