import NetInfo, {
  type NetInfoChangeHandler,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';

const listeners = new Set<NetInfoChangeHandler>();
let networkState = { isConnected: true } as NetInfoState;

export function resetNetwork(): void {
  networkState = { isConnected: true } as NetInfoState;
  jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
    listeners.add(listener);
    listener(networkState);
    return () => listeners.delete(listener);
  });
}

/** Changes what NetInfo reports, before or after the app is rendered. */
export async function setOffline(isOffline: boolean): Promise<void> {
  networkState = { isConnected: !isOffline } as NetInfoState;
  await act(async () => listeners.forEach(listener => listener(networkState)));
}
