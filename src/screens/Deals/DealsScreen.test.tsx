import { screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildDeal, buildStore } from '../../../test/dealFactories';
import { findButton } from '../../../test/interactions';
import { buildItem } from '../../../test/itemFactories';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';
import type { DealCard, DealStore } from '../../api';

const SAVE_ROUTE = '/deals/{deal_id}/save';
const OUR_DATA = { percent: 25, lowest30: '100.00', lowestSource: 'ourData' } as const;
const STORE_DATA = { percent: 6, lowest30: '80.00', lowestSource: 'store' } as const;

function createServer(deal: Partial<DealCard> = {}, store: Partial<DealStore> = {}) {
  const server = new InMemoryServer();
  server.state.stores = [buildStore({ followed: true, ...store })];
  server.state.deals = server.state.stores.map(row => buildDeal(row, deal));
  return server;
}

function renderDeals(server: InMemoryServer) {
  return renderApp({ server, path: 'deals' });
}

test('shows both prices and no percentage for a deal without a 30-day price', async () => {
  await renderDeals(createServer());

  const card = await screen.findByTestId('feed-card');

  expect(card).toHaveTextContent(/Domowo.*Oak stool.*75\szł.*100\szł.*Offer/);
  expect(card).not.toHaveTextContent(/%/);
});

test.each([
  ['Offer', null, /can’t confirm that this price is below the lowest/],
  ['−25% · our data', OUR_DATA, /each of the 30 days .* the lowest was 100\szł/],
  ['−6%', STORE_DATA, /Domowo states that its lowest price .* was 80\szł/],
])('explains the "%s" badge', async (label, discount, expectedSentence) => {
  const { user } = await renderDeals(createServer({ discount }));

  await user.press(await findButton(label));

  expect(await screen.findByText(expectedSentence)).toBeOnTheScreen();
});

test('shows the picks and their count', async () => {
  const server = createServer();
  server.state.picks = server.state.deals;

  await renderDeals(server);

  expect(within(await screen.findByTestId('pick-card')).getByText('Oak stool')).toBeOnTheScreen();
  expect(screen.getByText('1 for you')).toBeOnTheScreen();
});

test('opens the store when a card is pressed', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const { user } = await renderDeals(createServer({ url: 'https://domowo.example/stool' }));

  await user.press(await screen.findByRole('link', { name: /Oak stool/ }));

  expect(openUrl).toHaveBeenCalledWith('https://domowo.example/stool');
});

test('saving fills the heart on both the pick and the feed card', async () => {
  const server = createServer();
  server.state.picks = server.state.deals;
  const { user } = await renderDeals(server);
  const pick = within(await screen.findByTestId('pick-card'));

  await user.press(pick.getByRole('button', { name: 'Save Oak stool' }));

  await screen.findByText('Saved to your wishlist');
  expect(await screen.findAllByRole('button', { name: 'Saved: Oak stool' })).toHaveLength(2);
});

test('a filled heart opens the saved item', async () => {
  const url = 'https://domowo.example/stool';
  const server = createServer({ url });
  server.state.items = [buildItem({ id: 'saved-stool', url })];
  const { user } = await renderDeals(server);

  await user.press(await findButton('Saved: Oak stool'));

  await waitFor(() =>
    expect(server.getRequests('GET', '/items/{item_id}')[0]?.path).toEqual({
      item_id: 'saved-stool',
    }),
  );
});

test('saving at the item limit opens Paywall', async () => {
  const server = createServer();
  server.state.account.itemCount = 20;
  const { user } = await renderDeals(server);

  await user.press(await findButton('Save Oak stool'));

  expect(await screen.findByText('Restore purchases')).toBeOnTheScreen();
  expect(server.state.items).toEqual([]);
});

test('saving an ended deal says so and removes its card', async () => {
  const { server, user } = await renderDeals(createServer());
  const saveButton = await findButton('Save Oak stool');
  server.state.deals = [];

  await user.press(saveButton);

  expect(await screen.findByRole('alert')).toHaveTextContent('This deal has ended.');
  expect(await screen.findByText('No deals right now')).toBeOnTheScreen();
});

test('a failed save is reported and leaves the heart empty', async () => {
  const { server, user } = await renderDeals(createServer());
  server.fail('POST', SAVE_ROUTE, 'timeout');

  await user.press(await findButton('Save Oak stool'));

  expect(await screen.findByRole('alert')).toHaveTextContent(/taking too long/);
  expect(await findButton('Save Oak stool')).toBeEnabled();
});

test('offline, the feed stays readable and saving is disabled', async () => {
  await renderDeals(createServer());
  const saveButton = await findButton('Save Oak stool');

  await setOffline(true);

  expect(saveButton).toBeDisabled();
});

test.each([
  [{ followed: false }, 'Follow stores you like'],
  [{ hidden: true }, 'Your stores are hidden'],
])('an empty feed names its cause for a store with %o', async (store, expectedTitle) => {
  await renderDeals(createServer({}, store));

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('requests new picks only after the user has finished choosing stores', async () => {
  const server = createServer({}, { followed: false });
  server.state.picks = server.state.deals;
  const { user } = await renderDeals(server);
  await user.press(await findButton('Choose stores'));
  const requestCount = server.getRequests('GET', '/deals/picks').length;

  await user.press(await findButton('Follow Domowo'));
  await waitFor(() => expect(server.state.stores[0]?.followed).toBe(true));
  expect(server.getRequests('GET', '/deals/picks')).toHaveLength(requestCount);

  await user.press(await findButton('Back'));
  expect(await screen.findByTestId('pick-card')).toBeOnTheScreen();
});

test('a hidden store’s deals are gone before the feed reloads', async () => {
  const { server, user } = await renderDeals(createServer());
  await user.press(await findButton('Stores'));
  server.delay('GET', '/deals');

  await user.press(await findButton('Hide deals from Domowo'));
  await user.press(await findButton('Back'));

  expect(await screen.findByText('Your stores are hidden')).toBeOnTheScreen();
});

test.each([
  ['/deals', 'feed-card'],
  ['/deals/picks', 'pick-card'],
])('a failed request for %s can be retried', async (route, cardTestId) => {
  const server = createServer();
  server.state.picks = server.state.deals;
  const recover = server.fail('GET', route);
  const { user } = await renderDeals(server);
  const retryButton = await findButton('Try again');
  recover();

  await user.press(retryButton);

  expect(await screen.findByTestId(cardTestId)).toBeOnTheScreen();
});
