import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuard {
  isAsking: boolean;
  discardChanges(): void;
  keepEditing(): void;
  /** Call after a successful save, so that the navigation that follows is not questioned. */
  allowLeaving(): void;
}

/** Intercepts every way of leaving the screen, Android's back button and swipes included. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  return {
    isAsking: pendingAction !== null,
    discardChanges() {
      setPendingAction(null);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
    keepEditing: () => setPendingAction(null),
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}

export function DiscardDialog({ guard }: { guard: DiscardGuard }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible={guard.isAsking}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      destructive
      onConfirm={guard.discardChanges}
      onCancel={guard.keepEditing}
    />
  );
}
