import type { PushAlert, PushGateway, PushPermission } from '../../src/services/platform';

export interface RecordingPushGateway extends PushGateway {
  permission: PushPermission;
  sentAlerts: { userId: string; alert: PushAlert }[];
  settingsOpenCount: number;
  /** Simulates a tap on the notification of the item. */
  tap(itemId: string): void;
}

export function createRecordingPushGateway(): RecordingPushGateway {
  const tapListeners = new Set<(itemId: string) => void>();

  const gateway: RecordingPushGateway = {
    permission: 'undetermined',
    sentAlerts: [],
    settingsOpenCount: 0,
    async register() {
      if (gateway.permission === 'denied') {
        return null;
      }
      gateway.permission = 'granted';
      return 'dev-push-token';
    },
    async send(userId, alert) {
      gateway.sentAlerts.push({ userId, alert });
    },
    async getPermission() {
      return gateway.permission;
    },
    async openSettings() {
      gateway.settingsOpenCount += 1;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tap(itemId) {
      tapListeners.forEach(listener => listener(itemId));
    },
  };
  return gateway;
}
