import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

async function requestResetLink(server: InMemoryServer) {
  const { user } = await renderApp({ server, signIn: false });
  fireEvent.changeText(screen.getByLabelText('Email'), 'owner@example.com');
  await user.press(screen.getByRole('button', { name: 'Forgot password?' }));
  await user.press(await screen.findByRole('button', { name: 'Send link' }));
}

test('requests a link for the email that was typed on Sign-in', async () => {
  const server = new InMemoryServer();

  await requestResetLink(server);

  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
  expect(server.requests.map(({ body }) => body)).toEqual([{ email: 'owner@example.com' }]);
});

test('offers a retry when the server cannot send mail', async () => {
  const server = new InMemoryServer();
  server.fail('POST', '/auth/password-reset', { status: 503, code: 'mail_unavailable' });

  await requestResetLink(server);

  expect(await screen.findByText(/We can’t send email right now/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});
