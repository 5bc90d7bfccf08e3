import type { EventDetail } from '../../api';
import { RevealDialog, SurpriseSwitch } from '../../components/Event';
import { useConfirmation } from '../../libs/hooks/useConfirmation';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useSetSurprise } from '../../libs/hooks/useEvents';
import { useIsOffline } from '../../libs/hooks/useIsOffline';

export function SurpriseSetting({ event }: { event: EventDetail }) {
  const showErrorToast = useErrorToast('events');
  const isOffline = useIsOffline();
  const setSurprise = useSetSurprise(event.id);
  const { openDialog, closeDialog, dialogProps } = useConfirmation(setSurprise, 'events');

  const enableSurprise = () => setSurprise.mutate(true, { onError: showErrorToast });
  const disableSurprise = () => setSurprise.mutate(false, { onSuccess: closeDialog });

  return (
    <>
      <SurpriseSwitch
        value={event.surprise}
        disabled={isOffline || setSurprise.isPending}
        onValueChange={isOn => (isOn ? enableSurprise() : openDialog())}
      />
      <RevealDialog {...dialogProps} onConfirm={disableSurprise} />
    </>
  );
}
