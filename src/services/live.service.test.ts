import { FakeWebSocket } from '../../test/fakeWebSocket';
import { LiveConnection } from './live.service';

const MAX_DELAY_MS = 30_000;

function openConnection() {
  let accessToken = 'token-1';
  const session = {
    getAccessToken: () => accessToken,
    renewAccessToken: jest.fn(async () => (accessToken = 'token-2')),
  };
  const connection = new LiveConnection('https://api.test', session, jest.fn());
  connection.open();
  return { connection, session };
}

function closeFromServer(code = 1006): void {
  FakeWebSocket.getLatest().onclose?.({ code });
}

function getFirstMessages(): string[] {
  const socket = FakeWebSocket.getLatest();
  socket.onopen?.();
  return socket.sentMessages;
}

async function measureReconnectDelay(): Promise<number> {
  const closedAt = jest.now();
  closeFromServer();
  await jest.advanceTimersToNextTimerAsync();
  return jest.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test('sends the token in the first message and not in the URL', () => {
  openConnection();

  expect(FakeWebSocket.getLatest().url).toBe('wss://api.test/live');
  expect(getFirstMessages()).toEqual(['{"accessToken":"token-1"}']);
});

test('doubles the reconnect delay up to a limit', async () => {
  openConnection();
  const delays = [];

  for (let attempt = 0; attempt < 7; attempt += 1) {
    delays.push(await measureReconnectDelay());
  }

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, MAX_DELAY_MS, MAX_DELAY_MS]);
});

test('resets the delay after a successful connection', async () => {
  openConnection();
  await measureReconnectDelay();
  FakeWebSocket.getLatest().receive({ type: 'ready' });

  expect(await measureReconnectDelay()).toBe(1000);
});

test('reconnects with a renewed token after the server rejects it', async () => {
  openConnection();

  closeFromServer(4401);
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(getFirstMessages()).toEqual(['{"accessToken":"token-2"}']);
});

test('reconnects after a renewal that failed', async () => {
  const { session } = openConnection();
  session.renewAccessToken.mockRejectedValueOnce(new Error('Network Error'));

  closeFromServer(4401);
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('does not reconnect after it is closed', async () => {
  const { connection } = openConnection();

  closeFromServer(4401);
  connection.close();
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
