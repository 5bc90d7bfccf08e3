/** A share, a notification tap or a link can arrive while a form or a sheet is open. */
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fillField, pressButton } from '../../test/interactions';
import { buildItem, buildPreview } from '../../test/itemFactories';
import { renderApp } from '../../test/renderApp';
import { InMemoryServer } from '../../test/server';

const CHAIR = buildPreview({ url: 'https://domowo.example/chair', title: 'Chair' });
const TABLE = buildPreview({ url: 'https://domowo.example/table', title: 'Table' });
const LAMP = buildItem({ title: 'Lamp' });

async function renderAppAt(path: string, fieldLabel: string) {
  const server = new InMemoryServer();
  server.state.previews = [CHAIR, TABLE];
  server.state.items = [LAMP];
  const app = await renderApp({ server, path });
  await screen.findByLabelText(fieldLabel);
  return app;
}

async function shareProduct({ services }: Awaited<ReturnType<typeof renderApp>>, preview = CHAIR) {
  await act(async () => services.shareReceiver.receive(preview.url));
  await screen.findByDisplayValue(preview.title!);
}

test('a notification tap closes an open sheet', async () => {
  const { services } = await renderAppAt('wishlist', 'Sort by');
  await pressButton('Sort by');
  await screen.findByText('Lowest price');

  await act(async () => services.pushGateway.tap(LAMP.id));

  await screen.findByRole('heading', { name: 'Lamp' });
  expect(screen.queryByText('Lowest price', { includeHiddenElements: true })).toBeNull();
});

test('a second share keeps the title typed for the first', async () => {
  const app = await renderAppAt('wishlist', 'Sort by');
  await shareProduct(app, CHAIR);
  await fillField('Title', 'My chair');
  await shareProduct(app, TABLE);

  await pressButton('Save to wishlist');

  expect(await screen.findByDisplayValue('My chair')).toBeOnTheScreen();
});

test('a second share replaces an untouched preview', async () => {
  const app = await renderAppAt('wishlist', 'Sort by');
  await shareProduct(app, CHAIR);
  await shareProduct(app, TABLE);

  await pressButton('Close');

  expect(await screen.findByRole('heading', { name: 'Wishlist' })).toBeOnTheScreen();
});

test('saving a shared link returns to the unsaved form below it', async () => {
  const app = await renderAppAt('event-form', 'Title');
  await fillField('Title', 'Housewarming');
  await shareProduct(app);

  await pressButton('Save to wishlist');

  expect(await screen.findByDisplayValue('Housewarming')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

test('the bare URL of the iOS share extension leaves Add item open', async () => {
  await shareProduct(await renderAppAt('wishlist', 'Sort by'));
  const [, receiveUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  await act(async () => receiveUrl({ url: 'wishfall://' }));

  expect(screen.getByDisplayValue('Chair')).toBeOnTheScreen();
});
