import { screen } from '@testing-library/react-native';
import { buildEvent, buildGift } from '../../../test/eventFactories';
import { pressButton } from '../../../test/interactions';
import { buildItem } from '../../../test/itemFactories';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';
import type { StoredEvent } from '../../../test/server/events';

function renderEvents(events: StoredEvent[], server = new InMemoryServer()) {
  server.state.events = events;
  return renderApp({ server, path: 'events' });
}

test('explains events when there are none', async () => {
  await renderEvents([]);

  expect(await screen.findByText('Get gifts you really want')).toBeOnTheScreen();
});

test('a card names the state, the gift count and surprise mode', async () => {
  await renderEvents([buildEvent({ gifts: [buildGift(buildItem())] })]);

  expect(
    await screen.findByRole('button', { name: 'My birthday, Published, 1 gift · Surprise' }),
  ).toBeOnTheScreen();
});

test('a finished event shows its date without a countdown', async () => {
  await renderEvents([buildEvent({ state: 'finished', date: '2020-03-01' })]);

  expect(await screen.findByText('1 March 2020 · 0 gifts')).toBeOnTheScreen();
});

test('a card opens its event', async () => {
  await renderEvents([buildEvent({ note: 'Cake at six' })]);
  await screen.findByText('My birthday');

  await pressButton(/^My birthday, /);

  expect(await screen.findByText('Cake at six')).toBeOnTheScreen();
});

test('Try again reloads the list after a failure', async () => {
  const server = new InMemoryServer();
  const recover = server.fail('GET', '/events');
  await renderEvents([buildEvent()], server);
  await screen.findByText('Couldn’t load this');

  recover();
  await pressButton('Try again');

  expect(await screen.findByText('My birthday')).toBeOnTheScreen();
});

test('New event is disabled offline', async () => {
  await renderEvents([buildEvent()]);
  await screen.findByText('My birthday');

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'New event' })).toBeDisabled();
});
