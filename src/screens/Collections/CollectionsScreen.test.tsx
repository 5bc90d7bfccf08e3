import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { buildCollection, buildItem } from '../../../test/itemFactories';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

async function renderCollections() {
  const server = new InMemoryServer();
  const home = buildCollection('Home');
  server.state.collections = [home, buildCollection('Books')];
  server.state.items = [
    buildItem({ title: 'Lamp', collections: [home] }),
    buildItem({ title: 'Tent' }),
  ];
  const app = await renderApp({ server, path: 'collections' });
  await screen.findByRole('button', { name: 'Actions for Home' });
  return app;
}

async function submitName(name: string, submitLabel: string) {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton(submitLabel);
}

async function confirmDeletion(name: string) {
  await pressButton(`Actions for ${name}`);
  await pressButton('Delete');
  await screen.findByText('Its items stay on your wishlist.');
  await pressButton('Delete');
}

function moveRow(name: string, actionName: 'moveUp' | 'moveDown') {
  fireEvent(screen.getByRole('button', { name: `Reorder ${name}` }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function expectRows(expectedNames: string[]) {
  const getNames = () =>
    screen
      .getAllByLabelText(/^Reorder /)
      .map(handle => handle.props.accessibilityLabel.replace('Reorder ', ''));
  await waitFor(() => expect(getNames()).toEqual(expectedNames));
}

test('explains collections when there are none', async () => {
  await renderApp({ path: 'collections' });

  expect(await screen.findByText('Group your wishes')).toBeOnTheScreen();
});

test('shows the item count of each collection', async () => {
  await renderCollections();

  expect(screen.getAllByText(/^\d items?$/).map(count => count.props.children)).toEqual([
    '1 item',
    '0 items',
  ]);
});

test('a row opens Wishlist filtered by its collection', async () => {
  await renderCollections();

  await pressButton('Home');

  expect(await screen.findByRole('radio', { name: 'Home' })).toBeChecked();
  await waitFor(() => expect(screen.queryByText('Tent')).toBeNull());
});

test('creates a collection with the trimmed name', async () => {
  await renderCollections();
  await pressButton('New collection');

  await submitName('  Käse & Öl ', 'Create');

  await expectRows(['Home', 'Books', 'Käse & Öl']);
});

test.each([
  ['   ', 'Give the collection a name.'],
  ['home', 'You already have a collection with this name.'],
])('refuses the name "%s" and keeps it in the field', async (name, message) => {
  await renderCollections();
  await pressButton('New collection');

  await submitName(name, 'Create');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name, { normalizer: text => text });
});

test('renames a collection', async () => {
  await renderCollections();
  await pressButton('Actions for Home');
  await pressButton('Rename');

  await submitName('Flat', 'Save');

  await expectRows(['Flat', 'Books']);
});

test('deletes a collection after confirmation', async () => {
  await renderCollections();

  await confirmDeletion('Home');

  await expectRows(['Books']);
});

test('a failed deletion is explained in the dialog', async () => {
  const { server } = await renderCollections();
  server.fail('DELETE', '/collections/{collection_id}');

  await confirmDeletion('Home');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Something went wrong. Please try again.',
  );
});

test('a screen reader action moves a row and saves the order', async () => {
  const { server } = await renderCollections();

  moveRow('Books', 'moveUp');

  await expectRows(['Books', 'Home']);
  await waitFor(() =>
    expect(server.state.collections.map(({ name }) => name)).toEqual(['Books', 'Home']),
  );
});

test('a failed reorder is reverted and explained', async () => {
  const { server } = await renderCollections();
  server.fail('PUT', '/collections/order');

  moveRow('Home', 'moveDown');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Something went wrong. Please try again.',
  );
  await expectRows(['Home', 'Books']);
});

test('every write is disabled offline', async () => {
  await renderCollections();

  await setOffline(true);

  for (const name of ['New collection', 'Actions for Home', 'Reorder Home']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
