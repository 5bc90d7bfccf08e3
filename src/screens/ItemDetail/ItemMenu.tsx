import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemDetail } from '../../api';
import { ConfirmDialog, IconButton, OptionSheet, useShowToast } from '../../components';
import { useConfirmation } from '../../libs/hooks/useConfirmation';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useDeleteItem } from '../../libs/hooks/useItems';
import { usePlatform } from '../../services/platform';

export function ItemMenu({ item }: { item: ItemDetail }) {
  const { t } = useTranslation(['item', 'common']);
  const navigation = useNavigation();
  const { shareSheet } = usePlatform();
  const showErrorToast = useErrorToast();
  const isOffline = useIsOffline();
  const showToast = useShowToast();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const deleteItem = useDeleteItem();
  const { openDialog, closeDialog, dialogProps } = useConfirmation(deleteItem);

  // The text is the same whether or not a guest has reserved the gift, to keep the surprise.
  const events = item.events.map(({ title }) => t('deletion.eventTitle', { title })).join(', ');
  const eventWarning = events && ` ${t('deletion.events', { events })}`;

  const handleDeleted = () => {
    closeDialog();
    showToast({ message: t('toasts.deleted') });
    navigation.goBack();
  };

  return (
    <>
      <IconButton
        icon="pencil"
        variant="overlay"
        label={t('common:actions.edit')}
        disabled={isOffline}
        onPress={() => navigation.navigate('EditItem', { itemId: item.id })}
      />
      <IconButton
        icon="ellipsis-horizontal"
        variant="overlay"
        label={t('common:actions.more')}
        onPress={() => setIsMenuVisible(true)}
      />
      <OptionSheet
        visible={isMenuVisible}
        title={item.title}
        onClose={() => setIsMenuVisible(false)}
        options={[
          {
            label: t('actions.shareLink'),
            icon: 'share-outline',
            onSelect: () =>
              shareSheet.shareLink({ url: item.url, title: item.title }).catch(showErrorToast),
          },
          {
            label: t('common:actions.delete'),
            icon: 'trash-outline',
            destructive: true,
            disabled: isOffline,
            onSelect: openDialog,
          },
        ]}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t('deletion.title')}
        message={t('deletion.message') + eventWarning}
        confirmLabel={t('common:actions.delete')}
        destructive
        onConfirm={() => deleteItem.mutate(item.id, { onSuccess: handleDeleted })}
      />
    </>
  );
}
