import {
  CommonActions,
  StackActions,
  useNavigation,
  usePreventRemoveContext,
} from '@react-navigation/native';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { usePlatform } from '../../services/platform';

type PendingShare = {
  text: string;
  dismiss: () => void;
};

const PendingShareContext = createContext<PendingShare | null>(null);

/** Holds shared text above the session, so that a link shared while signed out survives sign-in. */
export function PendingShareProvider({ children }: PropsWithChildren) {
  const { shareReceiver } = usePlatform();
  const [share, setShare] = useState<PendingShare | null>(null);

  useEffect(
    () => shareReceiver.subscribe(text => setShare({ text, dismiss: () => setShare(null) })),
    [shareReceiver],
  );

  return <PendingShareContext value={share}>{children}</PendingShareContext>;
}

export function useHasPendingShare(): boolean {
  return useContext(PendingShareContext) !== null;
}

/** Opens Add item for each text that another app shares. */
export function useSharedLinks(): void {
  const navigation = useNavigation();
  const share = useContext(PendingShareContext);
  const { preventedRoutes } = usePreventRemoveContext();
  const hasUnsavedForm = Object.values(preventedRoutes).some(route => route.preventRemove);

  useEffect(() => {
    if (share) {
      // `navigate` reuses an open Add item screen, which would discard what the user has typed.
      const createAction = hasUnsavedForm ? StackActions.push : CommonActions.navigate;
      navigation.dispatch(createAction('AddItem', { text: share.text }));
      share.dismiss();
    }
  }, [hasUnsavedForm, navigation, share]);
}
