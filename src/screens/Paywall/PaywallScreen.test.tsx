import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildProduct } from '../../../test/fakeBilling';
import { createFakeServices } from '../../../test/fakeServices';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';
import { PRO_PLAN } from '../../../test/server/billing';
import { PRO_PRODUCT_IDS } from '../../services/proProducts';

const SUCCESS_MESSAGE = 'Welcome to Pro. The limit is gone.';

let server: InMemoryServer;
let services: ReturnType<typeof createFakeServices>;

beforeEach(() => {
  server = new InMemoryServer();
  Object.assign(server.state.account, { itemCount: 20, canAddItem: false });
  services = createFakeServices();
});

async function renderPaywall() {
  return (await renderApp({ server, services, path: 'paywall' })).user;
}

async function pressAction(name: 'Continue' | 'Restore purchases') {
  const user = await renderPaywall();
  await screen.findByRole('radio', { name: /Yearly/ });
  await user.press(screen.getByRole('button', { name }));
}

/** A finished purchase from another installation. */
function addOwnedPurchase(receipt: string) {
  const productId = PRO_PRODUCT_IDS.yearly;
  services.billing.ownedPurchases.push({ id: receipt, productId, store: 'google', receipt });
}

test('offers both plans at the store’s prices, with Yearly selected', async () => {
  await renderPaywall();

  const yearly = await screen.findByRole('radio', { name: /Yearly/, checked: true });
  expect(yearly).toHaveTextContent(/Best value7\.50\szł a month89\.99\szł/);
  expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/12\.99\szł/);
  expect(screen.getByText(/You’ve saved 20 of 20 items/)).toBeOnTheScreen();
  expect(screen.getByText('Renews at 89.99 zł a year until you cancel.')).toBeOnTheScreen();
});

test('buys the selected plan, finishes the transaction and closes', async () => {
  const user = await renderPaywall();

  await user.press(await screen.findByRole('radio', { name: /Monthly/ }));
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText('Room for every wish')).toBeNull();
  expect(services.billing.ownedPurchases).toMatchObject([{ productId: PRO_PRODUCT_IDS.monthly }]);
  expect(services.billing.unfinishedPurchases).toEqual([]);
});

test('cannot be continued while the plans load', async () => {
  services.billing.products = () => new Promise(() => {});

  await renderPaywall();

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('retries when the store is unavailable', async () => {
  services.billing.isAvailable = false;
  const user = await renderPaywall();
  await screen.findByText('Plans aren’t available right now');

  services.billing.isAvailable = true;
  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('treats an empty product list as an unavailable store', async () => {
  services.billing.products = async () => [];

  await renderPaywall();

  expect(await screen.findByText('Plans aren’t available right now')).toBeOnTheScreen();
});

test('selects Monthly when the store offers nothing else', async () => {
  services.billing.products = async () => [buildProduct('monthly')];

  await renderPaywall();

  expect(await screen.findByRole('radio', { name: /Monthly/ })).toBeChecked();
  expect(screen.queryByText('Best value')).toBeNull();
});

test('a cancelled purchase can be started again', async () => {
  services.billing.outcome = 'cancelled';

  await pressAction('Continue');

  expect(await screen.findByText(/Purchase cancelled/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('a pending purchase completes when it is approved', async () => {
  services.billing.outcome = 'pending';
  await pressAction('Continue');
  await screen.findByText(/waiting for approval/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await act(async () => services.billing.deliverPurchase(PRO_PRODUCT_IDS.yearly, 'account-1'));

  expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
});

test('a refused receipt is reported and left unfinished', async () => {
  services.billing.outcome = 'refused';

  await pressAction('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/your plan is still free/);
  expect(services.billing.unfinishedPurchases).toHaveLength(1);
});

test('a purchase that the server could not receive is reported as safe', async () => {
  server.fail('POST', '/billing/purchases', 'timeout');

  await pressAction('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Your purchase is safe/);
  expect(services.billing.unfinishedPurchases).toHaveLength(1);
});

test('a subscription that is not active is reported', async () => {
  server.state.isSubscriptionActive = false;

  await pressAction('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t active/);
});

test('restores a purchase, even beside a refused one', async () => {
  addOwnedPurchase('refused');
  addOwnedPurchase('fake:earlier');

  await pressAction('Restore purchases');

  expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await pressAction('Restore purchases');

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test('says when a restored purchase belongs to another account', async () => {
  addOwnedPurchase('fake:earlier');
  const failure = { status: 409, code: 'purchase_owned_by_another_account' };
  server.fail('POST', '/billing/purchases', failure);

  await pressAction('Restore purchases');

  expect(await screen.findByRole('alert')).toHaveTextContent(/another Wishfall account/);
});

test('a Pro user can manage the subscription and cannot buy again', async () => {
  Object.assign(server.state.account, PRO_PLAN);
  const user = await renderPaywall();

  await user.press(await screen.findByRole('button', { name: 'Manage subscription' }));

  expect(services.billing.managementOpenCount).toBe(1);
  expect(screen.getByText(/runs until 15 March 2099/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('tells a lapsed user over the limit that the items are safe', async () => {
  server.state.account.itemCount = 34;

  await renderPaywall();

  expect(await screen.findByText(/holds 20 and you have 34/)).toBeOnTheScreen();
});

test('disables buying and restoring while offline', async () => {
  await renderPaywall();
  await screen.findByRole('radio', { name: /Yearly/ });

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

test('opens the terms in the app’s language', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  const user = await renderPaywall();

  await user.press(await screen.findByRole('link', { name: 'Terms' }));

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith('https://api.test/terms?lang=en'));
});
