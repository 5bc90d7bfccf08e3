import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

export function resetAppState(): void {
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** Reports each state in turn, such as `setAppState('background', 'active')`. */
export async function setAppState(...states: AppStateStatus[]): Promise<void> {
  for (const state of states) {
    await act(async () => [...listeners].forEach(listener => listener(state)));
  }
}
