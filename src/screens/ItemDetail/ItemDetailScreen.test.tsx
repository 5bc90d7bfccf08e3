import { screen, type userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildCollection } from '../../../test/itemFactories';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { renderItemDetail } from '../../../test/renderItemDetail';

type User = ReturnType<typeof userEvent.setup>;

async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

async function openDeletionDialog(user: User): Promise<void> {
  await pressButton(user, 'More actions');
  await pressButton(user, 'Delete');
  await screen.findByText('Delete this item?');
}

async function submitTargetPrice(user: User, text: string): Promise<void> {
  await pressButton(user, /Target price/);
  await user.type(await screen.findByPlaceholderText('Target price'), text, { skipBlur: true });
  await pressButton(user, 'Save');
}

it('shows the stock, the drop, the collections and the events', async () => {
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

it('says so when the item no longer exists', async () => {
  await renderApp({ path: 'items/deleted' });

  expect(await screen.findByText('This item is gone')).toBeVisible();
});

it('opens the product page in the store', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  const { user, item } = await renderItemDetail();

  await pressButton(user, 'Open in store');

  expect(Linking.openURL).toHaveBeenCalledWith(item.url);
});

it('disables every write while offline', async () => {
  await renderItemDetail();

  await setOffline(true);

  for (const name of ['Mark bought', 'Edit', /Target price/]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});

describe('bought status', () => {
  it('undoes Mark bought after the screen has closed', async () => {
    const { server, user } = await renderItemDetail();
    await pressButton(user, 'Mark bought');
    await waitFor(() => expect(screen.queryByText('Open in store')).toBeNull());
    expect(server.state.items[0]?.status).toBe('bought');

    await pressButton(user, 'Undo');

    await waitFor(() => expect(server.state.items[0]?.status).toBe('active'));
  });

  it('restores a bought item', async () => {
    const { user } = await renderItemDetail({ status: 'bought' });

    await pressButton(user, 'Restore');

    expect(await screen.findByRole('button', { name: 'Mark bought' })).toBeVisible();
  });
});

describe('deletion', () => {
  it('names the affected events', async () => {
    const events = ['Birthday', 'Wedding'].map(title => ({ id: title, title }));
    const { user } = await renderItemDetail({ events });

    await openDeletionDialog(user);

    expect(
      screen.getByText(/It will also be removed from: “Birthday”, “Wedding”\.$/),
    ).toBeOnTheScreen();
  });

  it('deletes the item after confirmation', async () => {
    const { server, user } = await renderItemDetail();
    await openDeletionDialog(user);

    await pressButton(user, 'Delete');

    expect(await screen.findByText('Item deleted')).toBeVisible();
    expect(server.state.items).toEqual([]);
  });

  it('shows a failure in the dialog', async () => {
    const { server, user } = await renderItemDetail();
    server.fail('DELETE', '/items/{item_id}', 'timeout');
    await openDeletionDialog(user);

    await pressButton(user, 'Delete');

    expect(await screen.findByText(/This is taking too long/)).toBeOnTheScreen();
  });
});

describe('target price', () => {
  it('accepts a decimal comma', async () => {
    const { user } = await renderItemDetail();

    await submitTargetPrice(user, '85,5');

    expect(await screen.findByText('14.50 zł to go')).toBeVisible();
  });

  it.each([
    ['0', 'Enter an amount above zero, like 49.99.'],
    ['abc', 'Enter an amount above zero, like 49.99.'],
    ['100', 'Enter a price below the current 100 zł.'],
  ])('rejects %s', async (text, message) => {
    const { user } = await renderItemDetail();

    await submitTargetPrice(user, text);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    const { user } = await renderItemDetail({ targetPrice: '85.00' });

    await pressButton(user, /Target price/);
    await pressButton(user, 'Remove target');

    expect(await screen.findByText('We’ll tell you when it’s reached')).toBeVisible();
  });
});
