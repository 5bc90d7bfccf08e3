import { useNavigation } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type ChangeType, LiveConnection, type LiveMessage } from '../../services/live.service';
import { usePlatform } from '../../services/platform';
import { useIsOffline } from './useIsOffline';
import { usePushTokenSync } from './usePushPermission';
import { useSession } from './useSession';

// Partial, because a newer server may send types that this version does not know.
const STALE_QUERY_ROOTS: Partial<Record<ChangeType, string[]>> = {
  ready: ['items', 'alerts', 'events'],
  prices_changed: ['items', 'alerts', 'events'],
  alerts_changed: ['alerts'],
  events_changed: ['events'],
};

function useLiveConnection(): void {
  const { apiUrl, pushGateway } = usePlatform();
  const session = useSession();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) {
      return;
    }
    const handleMessage = (message: LiveMessage) => {
      if (message.type === 'push') {
        // The alert is in the inbox even if this phone may not display it.
        pushGateway.send(message.userId, message.alert).catch(() => {});
        return;
      }
      for (const root of STALE_QUERY_ROOTS[message.type] ?? []) {
        queryClient.invalidateQueries({ queryKey: [root] });
      }
    };
    const connection = new LiveConnection(apiUrl, session, handleMessage);
    connection.open();
    // A socket that the system suspended in the background can be dead without a close event.
    const unsubscribe = focusManager.subscribe(isFocused => isFocused && connection.open());
    return () => {
      unsubscribe();
      connection.close();
    };
  }, [apiUrl, isOffline, pushGateway, queryClient, session]);
}

function useNotificationTaps(): void {
  const { pushGateway } = usePlatform();
  const navigation = useNavigation();

  useEffect(
    () => pushGateway.subscribeToTaps(itemId => navigation.navigate('ItemDetail', { itemId })),
    [navigation, pushGateway],
  );
}

/** Keeps lists and the envelope current, displays pushes, and opens the item of a tapped one. */
export function useLiveUpdates(): void {
  useLiveConnection();
  useNotificationTaps();
  usePushTokenSync();
}
