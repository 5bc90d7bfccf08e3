import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount } from '../../../test/factories';
import { fillField, pressButton } from '../../../test/interactions';
import { buildCollection, buildItem, buildPhoto } from '../../../test/itemFactories';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';
import type { ItemDetail, Locale } from '../../api';

async function openForm(overrides: Partial<ItemDetail> = {}, locale: Locale = 'en') {
  const server = new InMemoryServer();
  const item = buildItem(overrides);
  server.state.account = buildAccount({ locale });
  server.state.items = [item];
  server.state.collections = item.collections;
  const app = await renderApp({ server, path: `items/${item.id}/edit` });
  await screen.findByDisplayValue(item.title);
  return { ...app, item };
}

async function saveChanges(buttonName = 'Save') {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryByRole('button', { name: buttonName })).toBeNull());
}

test('saves the title, the target price and the collections', async () => {
  const { item, user } = await openForm({ collections: [buildCollection('Home')] });
  await fillField('Title', 'Käse & Öl');
  await fillField('Target price', '79,5');
  await user.press(await screen.findByRole('checkbox', { name: 'Home', checked: true }));

  await saveChanges();

  expect(item).toMatchObject({ title: 'Käse & Öl', targetPrice: '79.50', collections: [] });
});

test('an emptied target price is cleared', async () => {
  const { item } = await openForm({ targetPrice: '80.00' });
  await fillField('Target price', '');

  await saveChanges();

  expect(item.targetPrice).toBeNull();
});

test.each(['abc', '0', '-5'])('refuses the target price %s', async text => {
  await openForm();
  await fillField('Target price', text);

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an amount above zero/);
});

test('refuses a new target price that is not below the current price', async () => {
  await openForm();
  await fillField('Target price', '100');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/below the current 100/);
});

test('a reached target price does not block other changes', async () => {
  const { item } = await openForm({ targetPrice: '120.00' });
  await fillField('Title', 'My lamp');

  await saveChanges();

  expect(item).toMatchObject({ title: 'My lamp', targetPrice: '120.00' });
});

test('an observed price fixes the currency', async () => {
  await openForm();

  expect(screen.queryByRole('button', { name: /Currency/ })).toBeNull();
});

test('an untracked item has a currency choice and no target price', async () => {
  await openForm({ currentPrice: null, priceTracked: false });

  expect(screen.getByRole('button', { name: 'Currency: PLN' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Target price')).toBeNull();
});

test('a failed upload is shown, and Save sends the same photo again', async () => {
  const { item, server, services } = await openForm({ photo: null });
  const recover = server.fail('PUT', '/items/{item_id}/photo', 'timeout');
  services.photoPicker.pickPhoto.mockResolvedValueOnce({ uri: 'file:///a.jpg', file: new Blob() });
  await pressButton('Add a photo');
  await fillField('Title', 'My lamp');
  await pressButton('Save');
  await screen.findByText(/taking too long/);
  recover();

  await saveChanges();

  expect(item.photo).toEqual(buildPhoto('uploaded'));
});

test('Keep editing stays on the form with the typed text', async () => {
  await openForm();
  await fillField('Title', 'My lamp');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('My lamp')).toBeOnTheScreen();
});

test('Save is disabled offline', async () => {
  await openForm();

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a price in German notation is saved unchanged', async () => {
  const { server } = await openForm({ savedPrice: '1212.34' }, 'de');
  await screen.findByDisplayValue('1.212,34');

  await saveChanges('Speichern');

  const [request] = server.getRequests('PATCH', '/items/{item_id}');
  expect(request?.body).toMatchObject({ savedPrice: '1212.34' });
});
