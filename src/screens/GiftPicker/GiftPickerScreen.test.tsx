import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildEvent, buildGift } from '../../../test/eventFactories';
import { fillField, pressButton } from '../../../test/interactions';
import { buildItem } from '../../../test/itemFactories';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

const getCheckbox = (title: string) =>
  screen.getByRole('checkbox', { name: new RegExp(`^${title}, `) });

/** Lamp is in the event, Sofa is in another event, and Tent is in none. */
async function renderPicker() {
  const server = new InMemoryServer();
  const lamp = buildItem({ title: 'Lamp' });
  const sofa = buildItem({ title: 'Sofa' });
  const event = buildEvent({ gifts: [buildGift(lamp)] });
  server.state.items = [lamp, sofa, buildItem({ title: 'Tent' })];
  server.state.events = [event, buildEvent({ title: 'Our wedding', gifts: [buildGift(sofa)] })];
  await renderApp({ server, path: `events/${event.id}/gifts` });
  await screen.findAllByRole('checkbox');
  return { server, event };
}

test('an item of this event is checked and cannot be selected again', async () => {
  await renderPicker();

  expect(getCheckbox('Lamp')).toBeChecked();
  expect(getCheckbox('Lamp')).toBeDisabled();
});

test('an item of another event names that event', async () => {
  await renderPicker();

  expect(getCheckbox('Sofa')).toHaveAccessibleName(
    'Sofa, 100 zł · Domowo, Already in: Our wedding',
  );
});

test('adds the selection in its order, across a search', async () => {
  const { event } = await renderPicker();

  fireEvent.press(getCheckbox('Tent'));
  await fillField('Search', 'sof');
  await waitFor(() => expect(screen.getAllByRole('checkbox').length).toBe(1));
  fireEvent.press(getCheckbox('Sofa'));
  await pressButton('Add 2 gifts');

  await waitFor(() => expect(screen.queryByRole('checkbox')).toBeNull());
  expect(event.gifts.map(({ title }) => title)).toEqual(['Lamp', 'Tent', 'Sofa']);
});

test('closing asks before it discards the selection', async () => {
  await renderPicker();
  fireEvent.press(getCheckbox('Tent'));

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

test('a second press clears the selection', async () => {
  await renderPicker();

  fireEvent.press(getCheckbox('Tent'));
  fireEvent.press(getCheckbox('Tent'));

  expect(screen.getByRole('button', { name: 'Select gifts to add' })).toBeDisabled();
});

test('a rejected addition is explained and keeps the selection', async () => {
  const { server } = await renderPicker();
  server.fail('POST', '/events/{event_id}/gifts', { status: 409, code: 'gift_limit_reached' });

  fireEvent.press(getCheckbox('Tent'));
  await pressButton('Add 1 gift');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^An event holds up to 300 gifts/);
  expect(getCheckbox('Tent')).toBeChecked();
});

test('adding is disabled offline', async () => {
  await renderPicker();
  fireEvent.press(getCheckbox('Tent'));

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Add 1 gift' })).toBeDisabled();
});

test('without saved items it points to the wishlist', async () => {
  await renderApp({ path: 'events/event-1/gifts' });
  await screen.findByText('Save an item first');

  await pressButton('Go to my wishlist');

  expect(await screen.findByRole('button', { name: 'Paste a link' })).toBeOnTheScreen();
});
