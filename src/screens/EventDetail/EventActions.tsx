import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventDetail } from '../../api';
import { Button, type ButtonProps, ConfirmDialog, useShowToast } from '../../components';
import { useConfirmation } from '../../libs/hooks/useConfirmation';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { type EventAction, useEventAction } from '../../libs/hooks/useEvents';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { spacing } from '../../libs/theme';

const ACTION_APPEARANCES: Record<EventAction, Pick<ButtonProps, 'icon' | 'variant'>> = {
  publish: { icon: 'paper-plane-outline', variant: 'primary' },
  pause: { icon: 'pause', variant: 'secondary' },
  resume: { icon: 'play', variant: 'primary' },
  finish: { icon: 'flag-outline', variant: 'secondary' },
};

/** A button for each transition that the server allows. Only Finish, which is final, asks first. */
export function EventActions({ event }: { event: EventDetail }) {
  const { t } = useTranslation('events');
  const showToast = useShowToast();
  const showErrorToast = useErrorToast('events');
  const isOffline = useIsOffline();
  const transition = useEventAction(event.id);
  const { openDialog, closeDialog, dialogProps } = useConfirmation(transition, 'events');

  const applyAction = (action: Exclude<EventAction, 'finish'>) =>
    // Undo outlives this screen, and the callbacks of `mutate` do not.
    transition.mutateAsync(action).then(() => {
      const onUndo = action === 'pause' ? () => applyAction('resume') : undefined;
      showToast({ message: t(`toasts.${action}`), onUndo });
    }, showErrorToast);

  const openFinishDialog = () => {
    // The Undo of an earlier pause would fail on a finished event.
    showToast(null);
    openDialog();
  };

  return (
    <View style={styles.buttons}>
      {event.allowedActions.map(action => (
        <Button
          key={action}
          label={t(`actions.${action}`)}
          {...ACTION_APPEARANCES[action]}
          disabled={isOffline || transition.isPending}
          pending={transition.isPending && transition.variables === action}
          onPress={() => (action === 'finish' ? openFinishDialog() : applyAction(action))}
          style={styles.button}
        />
      ))}
      <ConfirmDialog
        {...dialogProps}
        title={t('finish.title')}
        message={t(event.surprise ? 'finish.surpriseMessage' : 'finish.message')}
        confirmLabel={t('finish.confirm')}
        onConfirm={() => transition.mutate('finish', { onSuccess: closeDialog })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
