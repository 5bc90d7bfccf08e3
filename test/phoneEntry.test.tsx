/** Mounts index.js with the phone's real services. jest.config.js runs this for both platforms. */
import { render, screen, userEvent } from '@testing-library/react-native';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { setGenericPassword } from 'react-native-keychain';
import '../index';
import { InMemoryServer } from './server';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-config', () => ({ API_URL: 'https://wishfall.example/' }));
jest.mock('react-native-share', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('react-native-iap', () => ({
  initConnection: async () => {
    throw new Error('The app store is unavailable');
  },
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: async () => false,
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-share-menu', () => ({
  getInitialShare: jest.fn(),
  addNewShareListener: () => ({ remove: jest.fn() }),
}));

function mountRootComponent() {
  const server = new InMemoryServer();
  axios.defaults.adapter = server.adapter;
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall!;
  render(<RootComponent />);
  return server;
}

describe(`on ${Platform.OS}`, () => {
  test('the first launch shows Sign-in without test logins', async () => {
    mountRootComponent();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.queryByText('Demo')).toBeNull();
  });

  test('signing in opens Wishlist and stores the refresh token in the keychain', async () => {
    const { state } = mountRootComponent();
    const user = userEvent.setup();

    await user.paste(await screen.findByLabelText('Email'), state.account.email);
    await user.paste(screen.getByLabelText('Password'), state.password);
    await user.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByText('0/20')).toBeOnTheScreen();
    expect(jest.mocked(setGenericPassword).mock.lastCall?.[1]).toBe(state.refreshTokens[0]);
  });
});
