import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakeServices';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';

function submitCredentials(email: string, password: string) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('opens Wishlist after signing in with a padded, capitalized email', async () => {
  await renderApp({ signIn: false });

  submitCredentials(' Owner@Example.com ', 'correct horse');

  expect(await screen.findByRole('heading', { name: 'Wishlist' })).toBeOnTheScreen();
});

test('shows an inline error for a wrong password without refreshing a token', async () => {
  const { server } = await renderApp({ signIn: false });

  submitCredentials('owner@example.com', 'wrong password');

  expect(await screen.findByRole('alert')).toHaveTextContent('The email or password is incorrect.');
  expect(server.getRequests('POST', '/auth/refresh')).toEqual([]);
});

test('retries with the typed credentials after a timeout', async () => {
  const { server, user } = await renderApp({ signIn: false });
  const recover = server.fail('POST', '/auth/session', 'timeout');
  submitCredentials('owner@example.com', 'correct horse');
  await screen.findByText('This is taking too long. Please try again.');
  recover();

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('heading', { name: 'Wishlist' })).toBeOnTheScreen();
});

test('names each invalid field and sends no request', async () => {
  const { server } = await renderApp({ signIn: false });

  submitCredentials('owner@example', '');

  expect(await screen.findByText('Enter an email like name@example.com.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('reveals the password on request', async () => {
  const { user } = await renderApp({ signIn: false });

  await user.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('disables signing in while offline', async () => {
  await renderApp({ signIn: false });

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('signs in with a shortcut that the entry point provides', async () => {
  const shortcut = { label: 'Owner', email: 'owner@example.com', password: 'correct horse' };
  const services = { ...createFakeServices(), signInShortcuts: [shortcut] };
  const { user } = await renderApp({ signIn: false, services });

  await user.press(screen.getByRole('button', { name: 'Owner' }));

  expect(await screen.findByRole('heading', { name: 'Wishlist' })).toBeOnTheScreen();
});

test('explains that a shared link is saved after signing in', async () => {
  const { services } = await renderApp({ signIn: false });

  act(() => services.shareReceiver.receive('https://store.example/lamp'));

  expect(screen.getByText('Sign in to save the link you shared.')).toBeOnTheScreen();
});
