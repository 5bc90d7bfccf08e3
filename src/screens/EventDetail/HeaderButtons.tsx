import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { EventDetail } from '../../api';
import { ConfirmDialog, IconButton, useShowToast } from '../../components';
import { useConfirmation } from '../../libs/hooks/useConfirmation';
import { useDeleteEvent } from '../../libs/hooks/useEvents';
import { useIsOffline } from '../../libs/hooks/useIsOffline';

export function HeaderButtons({ event }: { event: EventDetail }) {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const deleteEvent = useDeleteEvent(event.id);
  const { openDialog, closeDialog, dialogProps } = useConfirmation(deleteEvent, 'events');

  const handleDeleted = () => {
    closeDialog();
    showToast({ message: t('toasts.deleted') });
    navigation.goBack();
  };

  return (
    <>
      {event.isEditable && (
        <IconButton
          icon="pencil"
          label={t('edit')}
          disabled={isOffline}
          onPress={() => navigation.navigate('EventForm', { eventId: event.id })}
        />
      )}
      <IconButton
        icon="trash-outline"
        label={t('deletion.action')}
        disabled={isOffline}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t('deletion.title')}
        message={t(event.isShareable ? 'deletion.sharedMessage' : 'deletion.message')}
        confirmLabel={t('common:actions.delete')}
        destructive
        onConfirm={() => deleteEvent.mutate(undefined, { onSuccess: handleDeleted })}
      />
    </>
  );
}
