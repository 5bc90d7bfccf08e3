import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton } from '../../../test/interactions';
import { buildCollection } from '../../../test/itemFactories';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { renderItemDetail } from '../../../test/renderItemDetail';

async function openDeletionDialog(): Promise<void> {
  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete this item?');
}

async function submitTargetPrice(text: string): Promise<void> {
  await pressButton(/Target price/);
  fireEvent.changeText(await screen.findByPlaceholderText('Target price'), text);
  await pressButton('Save');
}

test('shows the stock, the drop, the collections and the events', async () => {
  await renderItemDetail({
    price: '80.00',
    dropAmount: '20.00',
    collections: [buildCollection('Office')],
    events: [{ id: 'event-1', title: 'Birthday' }],
  });

  expect(screen.getByText('In stock')).toBeVisible();
  expect(screen.getByText('20 zł since you saved')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Office' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Birthday' })).toBeVisible();
});

test('says so when the item no longer exists', async () => {
  await renderApp({ path: 'items/deleted' });

  expect(await screen.findByText('This item is gone')).toBeVisible();
});

test('opens the product page in the store', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  const { item } = await renderItemDetail();

  await pressButton('Open in store');

  expect(Linking.openURL).toHaveBeenCalledWith(item.url);
});

test('disables every write while offline', async () => {
  await renderItemDetail();

  await setOffline(true);

  for (const name of ['Mark bought', 'Edit', /Target price/]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

describe('bought status', () => {
  test('undoes Mark bought after the screen has closed', async () => {
    const { server } = await renderItemDetail();
    await pressButton('Mark bought');
    await waitFor(() => expect(screen.queryByText('Open in store')).toBeNull());
    expect(server.state.items[0]?.status).toBe('bought');

    await pressButton('Undo');

    await waitFor(() => expect(server.state.items[0]?.status).toBe('active'));
  });

  test('restores a bought item', async () => {
    await renderItemDetail({ status: 'bought' });

    await pressButton('Restore');

    expect(await screen.findByRole('button', { name: 'Mark bought' })).toBeVisible();
  });
});

describe('deletion', () => {
  test('names the affected events', async () => {
    const events = ['Birthday', 'Wedding'].map(title => ({ id: title, title }));
    await renderItemDetail({ events });

    await openDeletionDialog();

    expect(
      screen.getByText(/It will also be removed from “Birthday”, “Wedding”\.$/),
    ).toBeOnTheScreen();
  });

  test('deletes the item after confirmation', async () => {
    const { server } = await renderItemDetail();
    await openDeletionDialog();

    await pressButton('Delete');

    expect(await screen.findByText('Item deleted')).toBeVisible();
    expect(server.state.items).toEqual([]);
  });

  test('shows a failure in the dialog', async () => {
    const { server } = await renderItemDetail();
    server.fail('DELETE', '/items/{item_id}', 'timeout');
    await openDeletionDialog();

    await pressButton('Delete');

    expect(await screen.findByText(/This is taking too long/)).toBeOnTheScreen();
  });
});

describe('target price', () => {
  test('accepts a decimal comma', async () => {
    await renderItemDetail();

    await submitTargetPrice('85,5');

    expect(await screen.findByText('14.50 zł to go')).toBeVisible();
  });

  test.each([
    ['0', 'Enter an amount above zero, like 49.99.'],
    ['abc', 'Enter an amount above zero, like 49.99.'],
    ['100', 'Enter a price below the current 100 zł.'],
  ])('rejects %s', async (text, message) => {
    await renderItemDetail();

    await submitTargetPrice(text);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await renderItemDetail({ targetPrice: '85.00' });

    await pressButton(/Target price/);
    await pressButton('Remove target');

    expect(await screen.findByText('We’ll tell you when it’s reached')).toBeVisible();
  });
});
