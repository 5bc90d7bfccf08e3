import { fireEvent, screen } from '@testing-library/react-native';
import { findBestLanguageTag } from 'react-native-localize';
import { renderApp } from '../../../test/renderApp';

const openScreen = () => renderApp({ signIn: false, path: 'create-account' });

function submitCredentials(email: string, password: string) {
  fireEvent.changeText(screen.getByLabelText(/^E-?mail$/), email);
  fireEvent.changeText(screen.getByLabelText(/^(Password|Hasło)$/), password);
  fireEvent.press(screen.getByRole('button', { name: /Create account|Załóż konto/ }));
}

afterEach(() => {
  jest.mocked(findBestLanguageTag).mockReturnValue({ languageTag: 'en', isRTL: false });
});

test('opens the empty Wishlist of the new account', async () => {
  await openScreen();

  submitCredentials('new@example.com', 'long enough');

  expect(await screen.findByText('Start your wishlist')).toBeOnTheScreen();
});

test("stores the device's language on the account", async () => {
  jest.mocked(findBestLanguageTag).mockReturnValue({ languageTag: 'pl', isRTL: false });
  const { server } = await openScreen();

  submitCredentials('new@example.com', 'long enough');

  await screen.findByRole('button', { name: 'Profil' });
  expect(server.state.account.locale).toBe('pl');
});

test('refuses a password of 7 characters', async () => {
  const { server } = await openScreen();

  submitCredentials('new@example.com', '1234567');

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  expect(server.requests).toEqual([]);
});

test('says when the email already has an account', async () => {
  await openScreen();

  submitCredentials('Owner@example.com', 'long enough');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This email already has an account. Go back and sign in.',
  );
});
