import Clipboard from '@react-native-clipboard/clipboard';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildCollection, buildItem } from '../../../test/itemFactories';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';
import type { ItemDetail } from '../../api';

const DROP = { price: '419.00', priceBeforeDrop: '519.00', dropAmount: '100.00' };
const PRODUCT_TITLES = /^(Lamp|Camera|Tent)$/;

function createServer(items: Partial<ItemDetail>[]) {
  const server = new InMemoryServer();
  server.state.items = items.map(buildItem);
  server.state.account.itemCount = items.length;
  return server;
}

async function renderThreeItems() {
  const home = buildCollection('Home');
  const server = createServer([
    { title: 'Lamp', price: '249.00', collections: [home] },
    { title: 'Camera', ...DROP },
    { title: 'Tent', price: '89.00' },
  ]);
  server.state.collections = [home, buildCollection('Books')];
  const app = await renderApp({ server });
  await screen.findByText('Lamp');
  return app;
}

async function expectTitles(expectedTitles: string[]) {
  const getTitles = () => screen.queryAllByText(PRODUCT_TITLES).map(title => title.props.children);
  // FlashList reuses cells, so the order of the tree is not the order on screen.
  await waitFor(() => expect(getTitles().sort()).toEqual([...expectedTitles].sort()));
}

function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

describe('an empty account', () => {
  test('sees the empty state and 0/20, without search', async () => {
    await renderApp();

    expect(
      await screen.findByText('Share a product page to the app or paste a link.'),
    ).toBeOnTheScreen();
    expect(await screen.findByText('0/20')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search')).toBeNull();
  });

  test('previews the copied link with Paste a link', async () => {
    jest.mocked(Clipboard.getString).mockResolvedValueOnce('https://domowo.example/lamp');
    const { server, user } = await renderApp();

    await user.press(await screen.findByRole('button', { name: 'Paste a link' }));

    await waitFor(() =>
      expect(server.getRequests('POST', '/previews')[0]?.body).toEqual({
        text: 'https://domowo.example/lamp',
      }),
    );
  });

  test('gets an empty form when clipboard access is refused', async () => {
    jest.mocked(Clipboard.getString).mockRejectedValueOnce(new Error('Permission denied'));
    const { user } = await renderApp();

    await user.press(await screen.findByRole('button', { name: 'Paste a link' }));

    expect(await screen.findByRole('heading', { name: 'Add item' })).toBeOnTheScreen();
  });
});

describe('a card', () => {
  test.each([
    [{}, 'Desk lamp, 100 zł, Domowo'],
    [DROP, 'Desk lamp, 419 zł, 100 zł cheaper, Domowo'],
    [{ inStock: false }, 'Desk lamp, 100 zł, Sold out, Domowo'],
    [{ isBackInStock: true }, 'Desk lamp, 100 zł, Back in stock, Domowo'],
    [{ price: null, currency: null }, 'Desk lamp, Price not tracked, Domowo'],
  ])('with %j reads "%s"', async (fields, name) => {
    await renderApp({ server: createServer([fields]) });

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows a drop as an amount beside the prior price', async () => {
    await renderApp({ server: createServer([DROP]) });

    const card = await screen.findByRole('button', { name: /^Desk lamp/ });

    expect(card).toHaveTextContent(/100 złDomowoDesk lamp419 zł519 zł$/);
  });
});

describe('the summary', () => {
  test('counts cheaper items and used slots', async () => {
    await renderThreeItems();

    expect(await screen.findByText('1 cheaper than when you saved')).toBeOnTheScreen();
    expect(screen.getByText('3/20')).toBeOnTheScreen();
  });

  test('has no counter on the Pro plan', async () => {
    const server = createServer([DROP]);
    Object.assign(server.state.account, { plan: 'pro', itemLimit: null });
    await renderApp({ server });

    await screen.findByText('1 cheaper than when you saved');

    expect(screen.queryByText(/^1\//)).toBeNull();
  });
});

describe('filters', () => {
  test('a chip shows only the items of its collection', async () => {
    const { user } = await renderThreeItems();

    await user.press(await screen.findByRole('radio', { name: 'Home' }));

    await expectTitles(['Lamp']);
    expect(screen.getByRole('radio', { name: 'Home' })).toBeChecked();
  });

  test('an empty collection leads back to all items', async () => {
    const { user } = await renderThreeItems();
    await user.press(await screen.findByRole('radio', { name: 'Books' }));

    await user.press(await screen.findByRole('button', { name: 'Show all items' }));

    await expectTitles(['Lamp', 'Camera', 'Tent']);
  });

  test('search shows the matches of the trimmed text', async () => {
    await renderThreeItems();

    fireEvent.changeText(screen.getByLabelText('Search'), ' cam ');

    await expectTitles(['Camera']);
  });

  test('a search without matches says so', async () => {
    await renderThreeItems();

    fireEvent.changeText(screen.getByLabelText('Search'), 'piano');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test.each([
    ['Biggest drop', 'biggest_drop'],
    ['Lowest price', 'price'],
  ])('%s requests the sort %s', async (name, sort) => {
    const { server, user } = await renderThreeItems();
    await user.press(screen.getByRole('button', { name: 'Sort by' }));

    await user.press(screen.getByRole('radio', { name }));

    await waitFor(() => expect(server.getRequests('GET', '/items').at(-1)?.query.sort).toBe(sort));
  });
});

describe('loading', () => {
  test('shows a skeleton until the items arrive', async () => {
    const server = createServer([{}]);
    const resume = server.delay('GET', '/items');
    await renderApp({ server });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

    resume();

    expect(await screen.findByText('Desk lamp')).toBeOnTheScreen();
  });

  test('retries after a failure', async () => {
    const server = createServer([{}]);
    const recover = server.fail('GET', '/items', 'timeout');
    const { user } = await renderApp({ server });
    await screen.findByText('This is taking too long. Please try again.');
    recover();

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Desk lamp')).toBeOnTheScreen();
  });

  test('the end of the grid appends the next page', async () => {
    await renderApp({ server: createServer(Array(35).fill({})) });
    await screen.findAllByText('Desk lamp');
    const getGridProps = () => screen.UNSAFE_getByType(FlashList).props;

    getGridProps().onEndReached();

    await waitFor(() => expect(getGridProps().data).toHaveLength(35));
  });

  test('pull to refresh reloads the items and the counter', async () => {
    const { server } = await renderThreeItems();
    server.state.items.pop();
    server.state.account.itemCount = 2;

    await pullToRefresh();

    await expectTitles(['Lamp', 'Camera']);
    expect(await screen.findByText('2/20')).toBeOnTheScreen();
  });

  test('a failed refresh keeps the items and says so', async () => {
    const { server } = await renderThreeItems();
    server.fail('GET', '/items');

    await pullToRefresh();

    expect(await screen.findByText('Couldn’t refresh the list.')).toBeOnTheScreen();
    await expectTitles(['Lamp', 'Camera', 'Tent']);
  });
});

describe('offline', () => {
  test('the items stay readable and adding is disabled', async () => {
    await renderThreeItems();

    await setOffline(true);

    await expectTitles(['Lamp', 'Camera', 'Tent']);
    expect(screen.getByRole('button', { name: 'Add item' })).toBeDisabled();
  });

  test('a search does not pass off the unfiltered items as its matches', async () => {
    await renderThreeItems();
    await setOffline(true);

    fireEvent.changeText(screen.getByLabelText('Search'), 'cam');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  });
});

test('the plus button opens Paywall at the item limit', async () => {
  const server = createServer([{}]);
  Object.assign(server.state.account, { itemCount: 20, canAddItem: false });
  const { user } = await renderApp({ server });
  await screen.findByText('20/20');

  await user.press(screen.getByRole('button', { name: 'Add item' }));

  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});
