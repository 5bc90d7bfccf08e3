import Clipboard from '@react-native-clipboard/clipboard';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildEvent, buildGift } from '../../../test/eventFactories';
import { FakeWebSocket } from '../../../test/fakeWebSocket';
import { pressButton } from '../../../test/interactions';
import { buildItem } from '../../../test/itemFactories';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';
import type { StoredEvent } from '../../../test/server/events';

const UNKNOWN_ERROR = 'Something went wrong. Please try again.';

/** The event's first gift, Lamp, is reserved by Ola; its second, Tent, is available. */
async function renderEvent(overrides: Partial<StoredEvent> = {}, server = new InMemoryServer()) {
  const gifts = [
    buildGift(buildItem({ title: 'Lamp' }), { guestName: 'Ola' }),
    buildGift(buildItem({ title: 'Tent' })),
  ];
  const event = buildEvent({ id: 'party', gifts, ...overrides });
  server.state.events = [event];
  const app = await renderApp({ server, path: 'events/party' });
  await screen.findByRole('button', { name: 'Delete event' });
  return { ...app, event };
}

const toggleSurprise = () => fireEvent.press(screen.getByRole('switch'));

const getGiftTitles = () => screen.getAllByText(/^(Lamp|Tent)$/).map(text => text.props.children);

function moveGiftUp(title: string) {
  fireEvent(screen.getByLabelText(`Reorder ${title}`), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
}

describe('link', () => {
  test('Share passes the guest link to the share sheet', async () => {
    const { services } = await renderEvent();
    services.shareSheet.shareLink.mockResolvedValue();

    await pressButton('Share');

    expect(services.shareSheet.shareLink).toHaveBeenCalledWith({
      url: 'https://api.test/e/party',
      title: 'My birthday',
    });
  });

  test('Copy link copies the guest link', async () => {
    await renderEvent();

    await pressButton('Copy link');

    expect(Clipboard.setString).toHaveBeenLastCalledWith('https://api.test/e/party');
  });

  test.each(['draft', 'published'] as const)(
    'Preview of a %s event opens the page without reservation state',
    async state => {
      const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
      await renderEvent({ state });

      await pressButton('Preview');

      expect(openUrl).toHaveBeenLastCalledWith('https://api.test/preview/party');
    },
  );
});

describe('surprise mode', () => {
  test('shows no reservation while it is on', async () => {
    await renderEvent();

    expect(screen.queryByText(/reserved/i)).toBeNull();
  });

  test('stays on when the question is declined', async () => {
    const { server } = await renderEvent();

    toggleSurprise();
    await screen.findByText('Turn off surprise mode?');
    await pressButton('Keep the surprise');

    expect(server.getRequests('PATCH', '/events/{event_id}')).toEqual([]);
  });

  test('turning it off shows who reserved which gift', async () => {
    await renderEvent();

    toggleSurprise();
    await screen.findByText('Turn off surprise mode?');
    await pressButton('Turn off');

    expect(await screen.findByText('Reserved by Ola')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 reserved')).toBeOnTheScreen();
  });

  test('turning it on hides the reservations without a question', async () => {
    await renderEvent({ surprise: false });

    toggleSurprise();

    await screen.findByText('Surprise mode is on');
    expect(screen.queryByText(/reserved/i)).toBeNull();
  });

  test('while it is off, a live message shows a new anonymous reservation', async () => {
    const { event } = await renderEvent({ surprise: false });

    event.gifts = [buildGift(buildItem(), { guestName: null })];
    FakeWebSocket.getLatest().receive({ type: 'events_changed' });

    expect(await screen.findByText('Reserved')).toBeOnTheScreen();
  });
});

describe('gifts', () => {
  test('a bought item stays listed', async () => {
    await renderEvent({ gifts: [buildGift(buildItem({ status: 'bought' }))] });

    expect(screen.getByText('100 zł · Domowo · Bought')).toBeOnTheScreen();
  });

  test('removes a gift after confirmation', async () => {
    await renderEvent();

    await pressButton('Remove Tent');
    await pressButton('Remove');

    await waitFor(() => expect(getGiftTitles()).toEqual(['Lamp']));
  });

  test.each([
    [true, '“Lamp” leaves this event and stays among your saved items.'],
    [false, /^A guest has reserved “Lamp”/],
  ])('with surprise=%s, removing a reserved gift says %s', async (surprise, message) => {
    await renderEvent({ surprise });

    await pressButton('Remove Lamp');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('moving a gift saves the order', async () => {
    const { event } = await renderEvent();

    moveGiftUp('Tent');

    await waitFor(() => expect(event.gifts.map(({ title }) => title)).toEqual(['Tent', 'Lamp']));
  });

  test('a failed move is reverted and explained', async () => {
    const { server } = await renderEvent();
    server.fail('PUT', '/events/{event_id}/gifts/order');
    server.fail('GET', '/events/{event_id}');

    moveGiftUp('Tent');

    await screen.findByText(UNKNOWN_ERROR);
    await waitFor(() => expect(getGiftTitles()).toEqual(['Lamp', 'Tent']));
  });
});

describe('state', () => {
  test.each([
    ['draft', 'Publish', 'Published'],
    ['published', 'Pause', 'Paused'],
    ['paused', 'Resume', 'Published'],
  ] as const)('a %s event offers %s, which makes it %s', async (state, action, badge) => {
    await renderEvent({ state });

    await pressButton(action);

    expect(await screen.findByText(badge)).toBeOnTheScreen();
  });

  test('publishing increments the usage counter', async () => {
    const server = new InMemoryServer();
    server.state.account.statsOptIn = true;
    await renderEvent({ state: 'draft' }, server);

    await pressButton('Publish');

    await waitFor(() =>
      expect(server.getRequests('POST', '/statistics').map(({ body }) => body)).toContainEqual({
        counter: 'event_published',
      }),
    );
  });

  test('Undo resumes a paused event', async () => {
    const { event } = await renderEvent();
    await pressButton('Pause');
    await screen.findByText('Event paused');

    await pressButton('Undo');

    await waitFor(() => expect(event.state).toBe('published'));
  });

  test('finishes after confirmation', async () => {
    await renderEvent();

    await pressButton('Finish');
    await pressButton('Finish event');

    expect(await screen.findByText('This event has ended')).toBeOnTheScreen();
  });

  test.each(['finished', 'removed'] as const)('a %s event can only be deleted', async state => {
    await renderEvent({ state });

    const name = /^(Edit event|Add gifts|Remove|Reorder|Publish|Pause|Resume|Finish|Share|Copy)/;
    expect(screen.queryAllByRole('button', { name })).toEqual([]);
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('a rejected transition reloads the event, which a moderator has removed', async () => {
    const { event } = await renderEvent();
    event.state = 'removed';

    await pressButton('Pause');

    expect(await screen.findByText('A moderator removed this event')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('deletes the event after confirmation and goes back', async () => {
    const { server } = await renderEvent();

    await pressButton('Delete event');
    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByText('My birthday')).toBeNull());
    expect(server.state.events).toEqual([]);
  });

  test('a failure is explained in the dialog', async () => {
    const { server } = await renderEvent();
    server.fail('DELETE', '/events/{event_id}');

    await pressButton('Delete event');
    await pressButton('Delete');

    expect(await screen.findByRole('alert')).toHaveTextContent(UNKNOWN_ERROR);
  });

  test('a link to a deleted event says that it is gone', async () => {
    await renderApp({ path: 'events/unknown' });

    expect(await screen.findByText('This event is gone')).toBeOnTheScreen();
  });
});

test('every write is disabled offline', async () => {
  await renderEvent();

  await setOffline(true);

  const names = ['Edit event', 'Delete event', 'Add gifts', 'Remove Lamp', 'Reorder Lamp'];
  for (const name of [...names, 'Pause', 'Finish']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  expect(screen.getByRole('switch')).toBeDisabled();
});
