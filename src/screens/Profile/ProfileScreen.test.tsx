import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildAccount } from '../../../test/factories';
import { createFakeServices } from '../../../test/fakeServices';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';
import type { Account } from '../../api';

async function openProfile(account: Partial<Account> = {}, services = createFakeServices()) {
  const server = new InMemoryServer();
  server.state.account = buildAccount(account);
  const app = await renderApp({ server, services, path: 'profile' });
  await screen.findByText(server.state.account.email);
  return app;
}

const PRO_ACCOUNT = { plan: 'pro', itemLimit: null, proExpiresAt: '2099-03-01T12:00:00Z' } as const;

describe('plan', () => {
  test('shows the usage of the free plan', async () => {
    await openProfile();

    expect(screen.getByText('Free plan · 0 of 20 items')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go Pro' })).toBeEnabled();
  });

  test('shows no limit and no upgrade on Pro', async () => {
    await openProfile(PRO_ACCOUNT);

    expect(screen.getByText('Pro plan · 0 items, no limit')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Go Pro' })).toBeNull();
  });

  test("opens the store's subscription management", async () => {
    const { services, user } = await openProfile(PRO_ACCOUNT);

    await user.press(screen.getByText('Manage subscription'));

    expect(services.billing.managementOpenCount).toBe(1);
  });
});

describe('settings', () => {
  test('switches the language before the server answers', async () => {
    const { server, user } = await openProfile();
    server.delay('PATCH', '/account');

    await user.press(screen.getByText('Language'));
    await user.press(screen.getByRole('radio', { name: 'Polski' }));

    expect(await screen.findByRole('heading', { name: 'Profil' })).toBeOnTheScreen();
  });

  test("starts in the account's language", async () => {
    await openProfile({ locale: 'uk' });

    expect(await screen.findByRole('heading', { name: 'Профіль' })).toBeOnTheScreen();
  });

  test.each([
    ['Price drops', { notifyDrop: false }],
    ['Confirmed discounts', { notifyDiscount: false }],
    ['Back in stock', { notifyRestock: false }],
    ['Anonymous usage statistics', { statsOptIn: true }],
  ])('stores the switch "%s"', async (name, expectedChanges) => {
    const { server, user } = await openProfile();

    await user.press(screen.getByRole('switch', { name }));

    await waitFor(() => expect(server.state.account).toEqual(buildAccount(expectedChanges)));
  });

  test('reverts a switch and reports the error when saving fails', async () => {
    const { server, user } = await openProfile();
    server.fail('PATCH', '/account', 'timeout');

    await user.press(screen.getByRole('switch', { name: 'Price drops' }));

    await screen.findByText('This is taking too long. Please try again.');
    expect(await screen.findByRole('switch', { name: 'Price drops', checked: true })).toBeEnabled();
  });

  test('links to the system settings when the notification permission is denied', async () => {
    const services = createFakeServices();
    services.pushGateway.permission = 'denied';
    const { user } = await openProfile({}, services);

    await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

    expect(services.pushGateway.settingsOpenCount).toBe(1);
  });

  test('disables every write while offline', async () => {
    await openProfile();

    await setOffline(true);

    expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(4);
    expect(screen.getByRole('button', { name: /Language/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });
});

test('hands the export to the share sheet as a JSON file', async () => {
  const { services, user } = await openProfile();

  await user.press(screen.getByText('Export my data'));

  await waitFor(() =>
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      name: 'wishfall.json',
      mimeType: 'application/json',
      text: '{\n  "exportedAt": "2027-01-10T12:00:00Z"\n}',
    }),
  );
});

test("opens the privacy policy in the account's language", async () => {
  const { user } = await openProfile({ locale: 'de' });

  await user.press(await screen.findByText('Datenschutzerklärung'));

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://api.test/privacy?lang=de');
});

test('offers a retry when the account fails to load', async () => {
  const server = new InMemoryServer();
  const recover = server.fail('GET', '/account');
  const { user } = await renderApp({ server, path: 'profile' });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  recover();

  await user.press(retryButton);

  expect(await screen.findByText('owner@example.com')).toBeOnTheScreen();
});

describe('account deletion', () => {
  function deleteAccount(password: string) {
    fireEvent.press(screen.getByRole('button', { name: 'Delete account' }));
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    fireEvent.press(screen.getByRole('button', { name: 'Delete permanently' }));
  }

  test('warns that a subscription is cancelled separately', async () => {
    const { user } = await openProfile();

    await user.press(screen.getByRole('button', { name: 'Delete account' }));

    expect(screen.getByText(/Cancel it separately in the App Store/)).toBeOnTheScreen();
  });

  test('keeps the session after a wrong password', async () => {
    const { services } = await openProfile();

    deleteAccount('wrong password');

    expect(await screen.findByRole('alert')).toHaveTextContent('The password is incorrect.');
    expect(await services.tokenStorage.read()).not.toBeNull();
  });

  test('returns to Sign-in', async () => {
    await openProfile();

    deleteAccount('correct horse');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
