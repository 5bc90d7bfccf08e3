import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakeServices';
import { FakeWebSocket } from '../../../test/fakeWebSocket';
import { buildItem } from '../../../test/itemFactories';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { buildAlert } from '../../../test/trackingFactories';

async function renderConnectedApp(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await screen.findByRole('button', { name: 'Notifications' });
  return app;
}

test.each(['prices_changed', 'ready'])('updates the envelope after a %s message', async type => {
  const { server } = await renderConnectedApp({ path: 'events' });
  await waitFor(() => expect(server.getRequests('GET', '/alerts/unread-count')).toHaveLength(1));
  server.state.alerts = [buildAlert()];

  // A message that arrives during the first request would share that request's response.
  await waitFor(() => {
    FakeWebSocket.getLatest().receive({ type });
    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  });
});

test('displays a push through the gateway', async () => {
  const { services } = await renderConnectedApp();
  const alert = { id: 'alert-1', itemId: 'item-1', title: 'Price drop', body: 'Desk lamp' };

  FakeWebSocket.getLatest().receive({ type: 'push', userId: 'account-1', alert });

  expect(services.pushGateway.sentAlerts).toEqual([{ userId: 'account-1', alert }]);
});

test('opens the item of a tapped notification', async () => {
  const { server, services } = await renderConnectedApp({ path: 'events' });
  const item = buildItem({ title: 'Road bike' });
  server.state.items = [item];

  services.pushGateway.tap(item.id);

  expect(await screen.findByRole('heading', { name: 'Road bike' })).toBeVisible();
});

test('closes the socket while offline and opens another afterwards', async () => {
  await renderConnectedApp();

  await setOffline(true);
  await setOffline(false);

  expect(FakeWebSocket.instances.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('does not ask for the notification permission at launch', async () => {
  const { services } = await renderConnectedApp();

  expect(services.pushGateway.permission).toBe('undetermined');
});

test('stores the push token at launch when the permission is already granted', async () => {
  const services = createFakeServices();
  services.pushGateway.permission = 'granted';

  const { server } = await renderConnectedApp({ services });

  await waitFor(() => expect(server.state.account).toMatchObject({ pushToken: 'dev-push-token' }));
});
