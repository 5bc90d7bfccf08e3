import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildEvent } from '../../../test/eventFactories';
import { fillField, pressButton } from '../../../test/interactions';
import { setOffline } from '../../../test/network';
import { renderApp } from '../../../test/renderApp';
import { InMemoryServer } from '../../../test/server';

const NOTE_LABEL = 'Note for guests (optional)';

async function renderForm(path = 'event-form', server = new InMemoryServer()) {
  await renderApp({ server, path });
  await screen.findByLabelText('Title');
  return server;
}

async function renderEditForm() {
  const server = new InMemoryServer();
  const event = buildEvent({ date: '2020-03-01', note: 'Käse & Öl' });
  server.state.events = [event];
  await renderForm(`event-form?eventId=${event.id}`, server);
  return event;
}

describe('new event', () => {
  test('a title alone creates a birthday in surprise mode and opens it', async () => {
    const server = await renderForm();

    await fillField('Title', '  Ola turns 7 ');
    await pressButton('Create event');

    expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
    expect(server.getRequests('POST', '/events').map(({ body }) => body)).toEqual([
      { title: 'Ola turns 7', occasion: 'birthday', date: null, note: '', surprise: true },
    ]);
  });

  test('sends every field', async () => {
    const server = await renderForm();

    await fillField('Title', 'Our wedding');
    fireEvent.press(screen.getByRole('radio', { name: 'Wedding' }));
    await pressButton(/^Date/);
    fireEvent.changeText(screen.getByTestId('date-picker'), '2099-03-01');
    await fillField(NOTE_LABEL, 'At noon');
    fireEvent.press(screen.getByRole('switch'));
    await pressButton('Create event');

    await waitFor(() =>
      expect(server.state.events).toMatchObject([
        { occasion: 'wedding', date: '2099-03-01', note: 'At noon', surprise: false },
      ]),
    );
  });

  test.each([
    ['a blank title', '   ', '', 'Give the event a title.'],
    ['81 characters of title', 'x'.repeat(81), '', 'Keep it to 80 characters or fewer.'],
    ['501 characters of note', 'Party', 'x'.repeat(501), 'Keep it to 500 characters or fewer.'],
  ])('rejects %s', async (_description, title, note, message) => {
    await renderForm();

    await fillField('Title', title);
    await fillField(NOTE_LABEL, note);
    await pressButton('Create event');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test('a failed save is explained and keeps the text', async () => {
    const server = await renderForm();
    server.fail('POST', '/events', 'timeout');

    await fillField('Title', 'Party');
    await pressButton('Create event');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^This is taking too long/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Party');
  });

  test('asks before discarding typed text', async () => {
    await renderForm();

    await fillField('Title', 'Party');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('cannot be created offline', async () => {
    await renderForm();

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Create event' })).toBeDisabled();
  });
});

describe('existing event', () => {
  test('saving a new title keeps the other fields and closes the form', async () => {
    const event = await renderEditForm();

    await fillField('Title', 'Party');
    await pressButton('Save');

    await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
    expect(event).toMatchObject({ title: 'Party', date: '2020-03-01', note: 'Käse & Öl' });
  });

  test('clears the date', async () => {
    const event = await renderEditForm();

    await pressButton('Clear the date');
    await pressButton('Save');

    await waitFor(() => expect(event.date).toBeNull());
  });

  test('asks before turning surprise mode off', async () => {
    await renderEditForm();

    fireEvent.press(screen.getByRole('switch'));
    await screen.findByText('Turn off surprise mode?');
    await pressButton('Turn off');

    expect(await screen.findByText('Surprise mode is off')).toBeOnTheScreen();
  });
});
