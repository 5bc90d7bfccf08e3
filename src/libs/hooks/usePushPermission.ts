import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { updateAccount } from '../../api';
import { type PushGateway, type PushPermission, usePlatform } from '../../services/platform';

/** Never rejects: `usePushTokenSync` makes another attempt when the app is next in front. */
async function registerPushToken(gateway: PushGateway, requiredPermission: PushPermission) {
  try {
    const hasRequiredPermission = (await gateway.getPermission()) === requiredPermission;
    const pushToken = hasRequiredPermission ? await gateway.register() : null;
    if (pushToken !== null) {
      await updateAccount({ body: { pushToken } });
    }
    return pushToken !== null;
  } catch {
    return false;
  }
}

/**
 * Returns a function to call with each saved item. The first tracked one asks for the notification
 * permission, at the moment when its purpose is clear.
 */
export function useRequestPushPermission(): (item: { priceTracked: boolean }) => void {
  const { pushGateway } = usePlatform();
  return ({ priceTracked }) => {
    if (priceTracked) {
      registerPushToken(pushGateway, 'undetermined');
    }
  };
}

/** Stores the token when permission was granted in the system settings or for another account. */
export function usePushTokenSync(): void {
  const { pushGateway } = usePlatform();

  useEffect(() => {
    let isStored = false;
    const syncToken = async () => {
      isStored ||= await registerPushToken(pushGateway, 'granted');
    };
    syncToken();
    return focusManager.subscribe(isFocused => isFocused && syncToken());
  }, [pushGateway]);
}
