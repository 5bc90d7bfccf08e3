import type { FlatNamespace } from 'i18next';
import { useState } from 'react';
import { useErrorMessage } from './useErrorMessage';
import { useIsOffline } from './useIsOffline';

type ConfirmedMutation = { isPending: boolean; error: Error | null; reset: () => void };

/** The state of a `ConfirmDialog` that runs `mutation` and shows its progress and its error. */
export function useConfirmation(mutation: ConfirmedMutation, errorNamespace?: FlatNamespace) {
  const getErrorMessage = useErrorMessage(errorNamespace);
  const isOffline = useIsOffline();
  const [isVisible, setIsVisible] = useState(false);

  const openDialog = () => {
    mutation.reset();
    setIsVisible(true);
  };
  const closeDialog = () => setIsVisible(false);

  const dialogProps = {
    visible: isVisible,
    pending: mutation.isPending,
    disabled: isOffline,
    error: mutation.error ? getErrorMessage(mutation.error) : undefined,
    onCancel: closeDialog,
  };
  return { openDialog, closeDialog, dialogProps };
}
