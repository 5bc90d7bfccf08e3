import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemDetail } from '../../api';
import { ConfirmDialog, IconButton, OptionSheet, useShowToast } from '../../components';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useDeleteItem } from '../../libs/hooks/useItems';
import { usePlatform } from '../../services/platform';

export function ItemMenu({ item }: { item: ItemDetail }) {
  const { t } = useTranslation(['item', 'common']);
  const navigation = useNavigation();
  const { shareSheet } = usePlatform();
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const [overlay, setOverlay] = useState<'menu' | 'deletion' | null>(null);
  const closeOverlay = () => setOverlay(null);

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
        onPress={() => setOverlay('menu')}
      />
      <OptionSheet
        visible={overlay === 'menu'}
        title={item.title}
        onClose={closeOverlay}
        options={[
          {
            label: t('actions.shareLink'),
            icon: 'share-outline',
            onSelect: () =>
              shareSheet.shareLink({ url: item.url, title: item.title }).catch(showError),
          },
          {
            label: t('common:actions.delete'),
            icon: 'trash-outline',
            destructive: true,
            disabled: isOffline,
            onSelect: () => setOverlay('deletion'),
          },
        ]}
      />
      <DeletionDialog item={item} visible={overlay === 'deletion'} onClose={closeOverlay} />
    </>
  );
}

type DeletionDialogProps = { item: ItemDetail; visible: boolean; onClose: () => void };

/** The text is the same whether or not a guest has reserved the gift, to keep the surprise. */
function DeletionDialog({ item, visible, onClose }: DeletionDialogProps) {
  const { t } = useTranslation(['item', 'common']);
  const navigation = useNavigation();
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage('item');
  const isOffline = useIsOffline();
  const deletion = useDeleteItem();
  const events = item.events.map(({ title }) => t('deletion.eventTitle', { title })).join(', ');
  const eventWarning = events && ` ${t('deletion.events', { events })}`;

  const handleDeleted = () => {
    onClose();
    showToast({ message: t('toasts.deleted') });
    navigation.goBack();
  };

  const handleCancel = () => {
    onClose();
    if (deletion.isError) {
      deletion.reset();
    }
  };

  return (
    <ConfirmDialog
      visible={visible}
      title={t('deletion.title')}
      message={t('deletion.message') + eventWarning}
      confirmLabel={t('common:actions.delete')}
      destructive
      disabled={isOffline}
      pending={deletion.isPending}
      error={deletion.error ? getErrorMessage(deletion.error) : undefined}
      onConfirm={() => deletion.mutate(item.id, { onSuccess: handleDeleted })}
      onCancel={handleCancel}
    />
  );
}
