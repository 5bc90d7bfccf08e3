import { screen, waitFor } from '@testing-library/react-native';
import { buildItem } from '../../../test/itemFactories';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';
import { buildAlert, getTimestampDaysAgo } from '../../../test/trackingFactories';
import type { InboxAlert } from '../../api';

function renderInbox(alerts: InboxAlert[], server = new InMemoryServer()) {
  server.state.alerts = alerts;
  return renderApp({ server, path: 'notifications' });
}

test('explains an empty inbox', async () => {
  await renderInbox([]);

  expect(await screen.findByText('No notifications yet')).toBeVisible();
});

test('gives each day one heading', async () => {
  const yesterday = getTimestampDaysAgo(1);
  await renderInbox([buildAlert(), buildAlert(), buildAlert({ createdAt: yesterday })]);

  expect(await screen.findAllByRole('heading', { name: 'Today' })).toHaveLength(1);
  expect(screen.getAllByRole('heading', { name: 'Yesterday' })).toHaveLength(1);
});

test.each<[Partial<InboxAlert>, RegExp]>([
  [{}, /^Unread, Price drop, Desk lamp, 80\szł, was 100\szł/],
  [{ reachedTargetPrice: '85.00' }, /^Unread, Target price reached, Desk lamp/],
  [{ kind: 'discount', isRead: true }, /^Confirmed discount, Desk lamp, 80\szł, was 100\szł/],
  [{ kind: 'restock', oldPrice: null }, /^Unread, Back in stock, Desk lamp, 80\szł, \d/],
])('describes the alert %j', async (fields, name) => {
  await renderInbox([buildAlert(fields)]);

  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test('opens the item and marks only the tapped alert read', async () => {
  const item = buildItem({ title: 'Road bike' });
  const { server, user } = await renderInbox([
    buildAlert({ itemId: item.id, itemTitle: item.title }),
    buildAlert(),
  ]);
  server.state.items = [item];

  await user.press(await screen.findByRole('button', { name: /Price drop, Road bike/ }));

  expect(await screen.findByRole('heading', { name: 'Road bike' })).toBeVisible();
  expect(server.state.alerts.map(alert => alert.isRead)).toEqual([true, false]);
});

test('clears the unread marks with Mark all read', async () => {
  const { user } = await renderInbox([buildAlert(), buildAlert()]);

  await user.press(await screen.findByRole('button', { name: 'Mark all read' }));

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /^Price drop/ })).toHaveLength(2),
  );
});

test('reports a failed Mark all read', async () => {
  const { server, user } = await renderInbox([buildAlert()]);
  server.fail('POST', '/alerts/read');

  await user.press(await screen.findByRole('button', { name: 'Mark all read' }));

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeVisible();
});

test('disables Mark all read while offline', async () => {
  await renderInbox([buildAlert()]);
  await screen.findByRole('button', { name: 'Mark all read' });

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Mark all read' })).toBeDisabled();
});

test('loads the inbox on retry after an error', async () => {
  const server = new InMemoryServer();
  const recover = server.fail('GET', '/alerts');
  const { user } = await renderInbox([buildAlert()], server);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });

  recover();
  await user.press(retryButton);

  expect(await screen.findByText('Price drop')).toBeVisible();
});
