import Clipboard from '@react-native-clipboard/clipboard';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/interactions';
import {
  buildCollection,
  buildFailedPreview,
  buildItem,
  buildPhoto,
  buildPreview,
} from '../../../test/itemFactories';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

const PREVIEW = buildPreview();
const BLOCKED_URL = 'https://blocked.example/laptop';
const PICKED_PHOTO = { uri: 'file:///photo.jpg', file: new Blob() };

function createServer() {
  const server = new InMemoryServer();
  server.state.previews = [PREVIEW];
  return server;
}

async function shareText(text: string, server = createServer()) {
  const app = await renderApp({ server });
  await screen.findByRole('heading', { name: 'Wishlist' });
  act(() => app.services.shareReceiver.receive(text));
  await screen.findByRole('heading', { name: /Add item|Desk lamp/ });
  return app;
}

async function openPreview(url = PREVIEW.url, server = createServer()) {
  const app = await shareText(url, server);
  await screen.findByLabelText('Title');
  return app;
}

async function openEmptyForm() {
  const app = await renderApp({ server: createServer(), path: 'add-item' });
  await screen.findByLabelText('Product link');
  return app;
}

async function saveItem() {
  await pressButton('Save to wishlist');
  await screen.findByRole('heading', { name: 'Wishlist' });
}

describe('entering a link', () => {
  test('previews the link in shared text', async () => {
    await openPreview(`Look at this ${PREVIEW.url}`);

    expect(screen.getByLabelText('Product link')).toHaveDisplayValue(
      'domowo.example/armchair-fjord',
    );
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Armchair Fjord');
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1,299');
    expect(screen.getByText('We check this price every day')).toBeOnTheScreen();
  });

  test('reads the link on the clipboard', async () => {
    await openEmptyForm();
    jest.mocked(Clipboard.getString).mockResolvedValueOnce(PREVIEW.url);

    await pressButton('Paste link');

    expect(await screen.findByDisplayValue('Armchair Fjord')).toBeOnTheScreen();
  });

  test('reads a link that is pasted into the field', async () => {
    await openEmptyForm();

    await fillField('Product link', PREVIEW.url);

    expect(await screen.findByDisplayValue('Armchair Fjord')).toBeOnTheScreen();
  });

  test('reads a typed link only after Continue', async () => {
    const { server, user } = await openEmptyForm();

    await user.type(screen.getByLabelText('Product link'), PREVIEW.url);
    await pressButton('Continue');

    await screen.findByDisplayValue('Armchair Fjord');
    expect(server.getRequests('POST', '/previews')).toHaveLength(1);
  });

  test('explains text that contains no link', async () => {
    await shareText('a blue armchair');

    expect(await screen.findByRole('alert')).toHaveTextContent(/doesn’t look like a link/);
  });

  test('shows a skeleton and disables Save while reading', async () => {
    const server = createServer();
    server.delay('POST', '/previews');

    await shareText(PREVIEW.url, server);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save to wishlist' })).toBeDisabled();
  });

  test('retries a preview request that timed out', async () => {
    const server = createServer();
    const recover = server.fail('POST', '/previews', 'timeout');
    await shareText(PREVIEW.url, server);
    await screen.findByRole('button', { name: 'Try again' });
    recover();

    await pressButton('Try again');

    expect(await screen.findByDisplayValue('Armchair Fjord')).toBeOnTheScreen();
  });

  test('saves the link with a typed title when the preview request is refused', async () => {
    const server = createServer();
    server.fail('POST', '/previews', { status: 429, code: 'rate_limited' });
    await openPreview(BLOCKED_URL, server);
    await fillField('Title', 'Laptop');

    await saveItem();

    expect(server.state.items).toMatchObject([{ url: BLOCKED_URL, title: 'Laptop' }]);
  });

  test('opens the existing item for a duplicate', async () => {
    const server = createServer();
    server.state.items = [buildItem({ url: PREVIEW.url })];

    await shareText(PREVIEW.url, server);

    expect(await screen.findByText('You’ve already saved this item')).toBeOnTheScreen();
    await waitFor(() => expect(server.getRequests('GET', '/items/{item_id}')).toHaveLength(1));
  });
});

describe('an unreadable page', () => {
  test('says why, and that the price is not tracked', async () => {
    await openPreview(BLOCKED_URL);

    expect(screen.getByRole('alert')).toHaveTextContent('This store doesn’t let us read its pages');
    expect(screen.getByText('Price not tracked for this store')).toBeOnTheScreen();
  });

  test('needs a title, and a currency for a typed price', async () => {
    await openPreview(BLOCKED_URL);
    await fillField('Price', '10');

    await pressButton('Save to wishlist');

    expect(await screen.findByText('Give the item a title.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a currency for this price.')).toBeOnTheScreen();
  });

  test('is saved with the typed title, price and currency', async () => {
    const { server } = await openPreview(BLOCKED_URL);
    await fillField('Title', 'Käse & Öl');
    await fillField('Price', '1 299,99');
    await pressButton('Currency');
    fireEvent.press(screen.getByRole('radio', { name: /EUR/ }));
    await screen.findByRole('button', { name: 'Currency: EUR' });

    await saveItem();

    expect(server.state.items).toMatchObject([
      { url: BLOCKED_URL, title: 'Käse & Öl', savedPrice: '1299.99', currency: 'EUR' },
    ]);
  });

  test('keeps the typed title when a retry succeeds', async () => {
    const server = createServer();
    server.state.previews = [{ ...buildFailedPreview(PREVIEW.url), failure: 'timeout' }];
    await openPreview(PREVIEW.url, server);
    await fillField('Title', 'My chair');
    server.state.previews = [PREVIEW];

    await pressButton('Try again');

    await screen.findByDisplayValue('1,299');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My chair');
  });
});

describe('saving', () => {
  test('returns to a wishlist that shows the item', async () => {
    await openPreview();

    await saveItem();

    expect(await screen.findByText('Armchair Fjord')).toBeOnTheScreen();
    expect(await screen.findByText('1/20')).toBeOnTheScreen();
  });

  test('adds the item to a chosen and to a new collection', async () => {
    const server = createServer();
    server.state.collections = [buildCollection('Home'), buildCollection('Garden')];
    await openPreview(PREVIEW.url, server);
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Home' }));
    await pressButton('New');
    await fillField('Name', 'Office');
    await pressButton('Create');
    await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());

    await saveItem();

    expect(server.state.items[0]?.collections.map(({ name }) => name)).toEqual(['Home', 'Office']);
  });

  test.each([
    [PREVIEW.url, 'granted'],
    [BLOCKED_URL, 'undetermined'],
  ])('after saving %s the notification permission is %s', async (url, expectedPermission) => {
    const { services } = await openPreview(url);
    await fillField('Title', 'Armchair');

    await saveItem();

    await screen.findByText('1/20');
    expect(services.pushGateway.permission).toBe(expectedPermission);
  });

  test('uploads the picked photo', async () => {
    const { server, services } = await openPreview();
    services.photoPicker.pickPhoto.mockResolvedValueOnce(PICKED_PHOTO);
    await pressButton('Replace photo');

    await saveItem();

    expect(server.state.items[0]?.photo).toEqual(buildPhoto('uploaded'));
  });

  test('keeps the item when its photo fails to upload', async () => {
    const { server, services } = await openPreview();
    server.fail('PUT', '/items/{item_id}/photo');
    services.photoPicker.pickPhoto.mockResolvedValueOnce(PICKED_PHOTO);
    await pressButton('Replace photo');

    await saveItem();

    expect(screen.getByText(/your photo didn’t upload/)).toBeOnTheScreen();
    expect(server.state.items).toHaveLength(1);
  });

  test('shows a failure and keeps the typed title', async () => {
    const { server } = await openPreview();
    server.fail('POST', '/items', 'timeout');
    await fillField('Title', 'My chair');

    await pressButton('Save to wishlist');

    expect(await screen.findByRole('alert')).toHaveTextContent(/taking too long/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My chair');
  });

  test('explains the limit after Paywall is closed without a purchase', async () => {
    const server = createServer();
    server.state.account = buildAccount({ itemCount: 20, canAddItem: false });
    await openPreview(PREVIEW.url, server);
    await pressButton('Save to wishlist');
    await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());

    await pressButton('Close');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Your free plan is full/);
  });

  test('is disabled offline', async () => {
    await openPreview();

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Save to wishlist' })).toBeDisabled();
  });
});

describe('closing', () => {
  test('does not ask when nothing was typed', async () => {
    await openPreview();

    await pressButton('Close');

    expect(await screen.findByRole('heading', { name: 'Wishlist' })).toBeOnTheScreen();
  });

  test('asks before discarding a typed title', async () => {
    await openPreview();
    await fillField('Title', 'My chair');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Wishlist' })).toBeOnTheScreen();
  });
});
