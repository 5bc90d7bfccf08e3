import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NotifeePushGateway } from './push.service';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const alert = { id: 'alert-1', itemId: 'item-1', title: 'Price drop', body: 'Lamp <XL> & shade' };
const notification = { id: alert.id, data: { itemId: alert.itemId } };

function mockAuthorization(authorizationStatus: AuthorizationStatus) {
  (notifee.getNotificationSettings as jest.Mock).mockResolvedValue({ authorizationStatus });
}

function pressNotification() {
  const [handleEvent] = jest.mocked(notifee.onForegroundEvent).mock.lastCall!;
  handleEvent({ type: EventType.PRESS, detail: { notification } });
}

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('register returns a token when the permission is granted', async () => {
  mockAuthorization(AuthorizationStatus.AUTHORIZED);

  expect(await new NotifeePushGateway().register()).toBe('local');
});

test('register returns null when the permission is denied', async () => {
  mockAuthorization(AuthorizationStatus.DENIED);

  expect(await new NotifeePushGateway().register()).toBeNull();
});

test('the permission counts as denied only after a request', async () => {
  mockAuthorization(AuthorizationStatus.DENIED);
  const gateway = new NotifeePushGateway();

  const permissionBefore = await gateway.getPermission();
  await gateway.register();

  expect([permissionBefore, await gateway.getPermission()]).toEqual(['undetermined', 'denied']);
});

test.each([
  ['ios', 'Lamp <XL> & shade'],
  ['android', 'Lamp &lt;XL> &amp; shade'],
] as const)('send displays the body as text on %s', async (platform, body) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await new NotifeePushGateway().send('user-1', alert);

  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ ...notification, body }),
  );
});

test('a tap reaches the listener', () => {
  const listener = jest.fn();
  new NotifeePushGateway().subscribeToTaps(listener);

  pressNotification();

  expect(listener.mock.calls).toEqual([['item-1']]);
});

test('the tap that launched the app is reported once', async () => {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ notification, pressAction: { id: 'default' } });
  const gateway = new NotifeePushGateway();
  const listener = jest.fn();

  pressNotification();
  gateway.subscribeToTaps(listener);

  await waitFor(() => expect(listener).toHaveBeenCalled());
  expect(listener.mock.calls).toEqual([['item-1']]);
});
