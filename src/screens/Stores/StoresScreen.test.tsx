import { screen, waitFor } from '@testing-library/react-native';
import { buildStore } from '../../../test/dealFactories';
import { findButton } from '../../../test/interactions';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';
import type { DealStore } from '../../api';

const FOLLOW_ROUTE = '/stores/{store_id}/follow';

function renderStores(...stores: DealStore[]) {
  const server = new InMemoryServer();
  server.state.stores = stores;
  return renderApp({ server, path: 'stores' });
}

test('groups the stores under Poland and Ukraine', async () => {
  await renderStores(buildStore({ name: 'Ihrova', country: 'UA' }), buildStore({ name: 'Szlak' }));

  const texts = await screen.findAllByText(/^(Poland|Ukraine|Ihrova|Szlak)$/);

  expect(texts.map(text => text.props.children)).toEqual(['Poland', 'Szlak', 'Ukraine', 'Ihrova']);
});

test('shows a follow before the server answers', async () => {
  const { server, user } = await renderStores(buildStore());
  server.delay('PATCH', FOLLOW_ROUTE);

  await user.press(await findButton('Follow Domowo'));

  expect(await findButton('Following Domowo')).toBeOnTheScreen();
});

test('reverts and reports a failed follow', async () => {
  const { server, user } = await renderStores(buildStore());
  const followButton = await findButton('Follow Domowo');
  server.fail('PATCH', FOLLOW_ROUTE, 'timeout');
  server.fail('GET', '/stores', 'timeout');

  await user.press(followButton);

  expect(await screen.findByRole('alert')).toHaveTextContent(/taking too long/);
  expect(await findButton('Follow Domowo')).toBeOnTheScreen();
});

test('following a hidden store shows its deals again', async () => {
  const store = buildStore({ hidden: true });
  const { user } = await renderStores(store);

  await user.press(await findButton('Follow Domowo'));

  await waitFor(() => expect(store).toMatchObject({ followed: true, hidden: false }));
});

test('Undo reverses hiding', async () => {
  const store = buildStore({ followed: true, dealCount: 24 });
  const { user } = await renderStores(store);
  await user.press(await findButton('Hide deals from Domowo'));
  await screen.findByText('Deals hidden');

  await user.press(await findButton('Undo'));

  expect(await screen.findByText('24 deals today')).toBeOnTheScreen();
  await waitFor(() => expect(store.hidden).toBe(false));
});

test('disables Follow and Hide while offline', async () => {
  await renderStores(buildStore());
  const followButton = await findButton('Follow Domowo');

  await setOffline(true);

  expect(followButton).toBeDisabled();
  expect(await findButton('Hide deals from Domowo')).toBeDisabled();
});

test('explains an empty list', async () => {
  await renderStores();

  expect(await screen.findByRole('heading', { name: 'No stores yet' })).toBeOnTheScreen();
});
