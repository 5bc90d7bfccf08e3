import type { ShareReceiver } from '../../src/services/platform';

export interface FakeShareReceiver extends ShareReceiver {
  /** Delivers `text` as another app's share action would. */
  receive(text: string): void;
}

export function createFakeShareReceiver(launchText: string | null = null): FakeShareReceiver {
  const listeners = new Set<(text: string) => void>();
  let undeliveredText = launchText;

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (undeliveredText !== null) {
        listener(undeliveredText);
        undeliveredText = null;
      }
      return () => listeners.delete(listener);
    },
    receive(text) {
      undeliveredText = listeners.size === 0 ? text : null;
      listeners.forEach(listener => listener(text));
    },
  };
}
