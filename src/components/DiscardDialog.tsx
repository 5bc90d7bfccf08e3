import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

/** Intercepts every way of leaving the screen, Android's back button and swipes included. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const route = useRoute();
  const [isAsking, setIsAsking] = useState(false);
  const blockedAction = useRef<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else if (navigation.isFocused()) {
      blockedAction.current = data.action;
      setIsAsking(true);
    } else {
      // A covered screen cannot present a dialog, so the user returns to the unsaved form instead.
      navigation.dispatch(state => {
        const index = state.routes.findIndex(({ key }) => key === route.key);
        return StackActions.pop(state.index - index);
      });
    }
  });

  /** Call after a successful save, so that the navigation that follows is not questioned. */
  const allowLeaving = () => {
    isLeavingAllowed.current = true;
  };

  const dialogProps = {
    visible: isAsking,
    onConfirm() {
      allowLeaving();
      setIsAsking(false);
    },
    onCancel: () => setIsAsking(false),
    // iOS cannot dismiss a modal screen while it is dismissing the dialog above that screen.
    onClosed() {
      if (isLeavingAllowed.current && blockedAction.current) {
        navigation.dispatch(blockedAction.current);
      }
      blockedAction.current = null;
    },
  };

  return { allowLeaving, dialogProps };
}

export function DiscardDialog({ guard }: { guard: ReturnType<typeof useDiscardGuard> }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...guard.dialogProps}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      destructive
    />
  );
}
