import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import { lightColors } from '../../libs/theme/colors';
import { i18n } from '../../locales';
import type { PushAlert, PushGateway, PushPermission, Unsubscribe } from '../platform';

const CHANNEL_ID = 'alerts';
const PERMISSION_REQUESTED_KEY = 'pushPermissionRequested';
// No push vendor is bound, so the token only tells the server that this phone displays alerts.
const LOCAL_DELIVERY_TOKEN = 'local';

type TapListener = (itemId: string) => void;

/** Displays alerts through notifee. Create it at launch, as notifee's background handler needs. */
export class NotifeePushGateway implements PushGateway {
  private tapListener: TapListener | null = null;
  private undeliveredItemId: string | null = null;
  private lastTappedId: string | undefined;

  constructor() {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(async event => this.handleEvent(event));
  }

  async register(): Promise<string | null> {
    await notifee.requestPermission();
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return (await this.getPermission()) === 'granted' ? LOCAL_DELIVERY_TOKEN : null;
  }

  async getPermission(): Promise<PushPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED before the first request too.
    const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
    return wasRequested ? 'denied' : 'undetermined';
  }

  async send(_userId: string, alert: PushAlert): Promise<void> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('notifications:title'),
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id: alert.id,
      title: escapeForPlatform(alert.title),
      body: escapeForPlatform(alert.body),
      data: { itemId: alert.itemId },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: lightColors.brand,
        pressAction: { id: 'default' },
      },
    });
  }

  openSettings(): Promise<void> {
    return Linking.openSettings();
  }

  subscribeToTaps(listener: TapListener): Unsubscribe {
    this.tapListener = listener;
    if (this.undeliveredItemId) {
      listener(this.undeliveredItemId);
      this.undeliveredItemId = null;
    }
    notifee.getInitialNotification().then(initial => this.handleTap(initial?.notification));
    return () => {
      this.tapListener = null;
    };
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      this.handleTap(detail.notification);
    }
  }

  private handleTap(notification: Notification | undefined): void {
    const itemId = notification?.data?.itemId;
    // The tap that launches the app arrives both as an event and as the initial notification.
    if (typeof itemId !== 'string' || notification?.id === this.lastTappedId) {
      return;
    }
    this.lastTappedId = notification?.id;
    if (this.tapListener) {
      this.tapListener(itemId);
    } else {
      this.undeliveredItemId = itemId;
    }
  }
}

/** On Android notifee renders the title and body as HTML, and both contain a product's title. */
function escapeForPlatform(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}
