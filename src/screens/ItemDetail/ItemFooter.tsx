import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ItemDetail } from '../../api';
import { Button, useShowToast } from '../../components';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useMarkItemBought, useRestoreItem } from '../../libs/hooks/useItems';
import { useOpenUrl } from '../../libs/hooks/useOpenUrl';
import { spacing } from '../../libs/theme';

export function ItemFooter({ item }: { item: ItemDetail }) {
  const { t } = useTranslation('item');
  const navigation = useNavigation();
  const showToast = useShowToast();
  const showErrorToast = useErrorToast('item');
  const openUrl = useOpenUrl();
  const isOffline = useIsOffline();
  const markBought = useMarkItemBought();
  const restore = useRestoreItem();
  const isBought = item.status === 'bought';
  const [change, inverseChange] = isBought ? [restore, markBought] : [markBought, restore];

  const handleChanged = () => {
    showToast({
      message: t(isBought ? 'toasts.restored' : 'toasts.bought'),
      // Undo outlives this screen, and the callbacks of `mutate` do not.
      onUndo: () => inverseChange.mutateAsync(item.id).catch(showErrorToast),
    });
    if (!isBought) {
      navigation.goBack();
    }
  };

  return (
    <View style={styles.buttons}>
      <Button
        label={t(isBought ? 'actions.restore' : 'actions.markBought')}
        icon={isBought ? 'arrow-undo-outline' : 'checkmark'}
        variant="secondary"
        disabled={isOffline}
        pending={markBought.isPending || restore.isPending}
        onPress={() =>
          change.mutate(item.id, { onSuccess: handleChanged, onError: showErrorToast })
        }
        style={styles.button}
      />
      <Button
        label={t('actions.openInStore')}
        onPress={() => openUrl(item.url)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
