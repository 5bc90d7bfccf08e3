import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../test/itemFactories';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

async function renderBoughtLamp() {
  const server = new InMemoryServer();
  server.state.items = [
    buildItem({ title: 'Lamp', status: 'bought', boughtAt: '2025-10-12T12:00:00Z' }),
    buildItem({ title: 'Tent' }),
  ];
  const app = await renderApp({ server, path: 'bought' });
  return { ...app, restoreButton: await screen.findByRole('button', { name: 'Restore Lamp' }) };
}

test('lists only bought items, with their price and date', async () => {
  await renderBoughtLamp();

  expect(screen.getByText('100 zł · 12 Oct 2025')).toBeOnTheScreen();
  expect(screen.queryByText('Tent')).toBeNull();
});

test('tells a free account that bought items count towards the limit', async () => {
  await renderBoughtLamp();

  expect(await screen.findByText(/count towards your limit of 20/)).toBeOnTheScreen();
});

test('Restore removes the item from the list and makes it active', async () => {
  const { server, user, restoreButton } = await renderBoughtLamp();

  await user.press(restoreButton);

  expect(await screen.findByText('Nothing bought yet')).toBeOnTheScreen();
  expect(server.state.items[0]?.status).toBe('active');
});

test('Undo marks a restored item bought again', async () => {
  const { user, restoreButton } = await renderBoughtLamp();
  await user.press(restoreButton);
  await screen.findByText('Nothing bought yet');

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByRole('button', { name: 'Restore Lamp' })).toBeOnTheScreen();
});

test('a failed restore keeps the item and says why', async () => {
  const { server, user, restoreButton } = await renderBoughtLamp();
  server.fail('POST', '/items/{item_id}/restore', 'timeout');

  await user.press(restoreButton);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This is taking too long. Please try again.',
  );
  expect(screen.getByText('Lamp')).toBeOnTheScreen();
});

test('Restore is disabled offline', async () => {
  const { restoreButton } = await renderBoughtLamp();

  await setOffline(true);

  expect(restoreButton).toBeDisabled();
});
