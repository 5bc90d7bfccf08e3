import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells React Query when the device is online and when the app is in the foreground. */
export function monitorConnectivity(): void {
  // NetInfo's default probe contacts a Google host. No probe replaces it: "offline" means that the
  // device has no network, while an unreachable server fails the request and offers a retry.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
