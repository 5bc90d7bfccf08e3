import { ApiError, fetchPage, fetchState } from './api.js';
import { getEventElement, hasEventEnded } from './dom.js';
import { listReservationTokens } from './tokens.js';
import { renderPage, replaceContent, reservations, setGiftReserved } from './view.js';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15000;

/** @type {WebSocket | undefined} */
let socket;
let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
let lastUpdate = Promise.resolve();

/** @param {unknown} error */
function handleUpdateError(error) {
  if (error instanceof ApiError && error.code === 'not_found') {
    location.reload();
  } else {
    // Reconnecting synchronizes again, with backoff.
    socket?.close();
  }
}

/**
 * Updates run in arrival order, so that a slow snapshot cannot overwrite a newer message.
 * @param {() => void | Promise<void>} update
 */
function enqueueUpdate(update) {
  lastUpdate = lastUpdate.then(update).catch(handleUpdateError);
}

async function loadSnapshot() {
  const tokens = listReservationTokens();
  const states = await Promise.all((tokens.length > 0 ? tokens : [undefined]).map(fetchState));
  if (String(states[0].revision) !== getEventElement().dataset.revision) {
    replaceContent(await fetchPage());
  }
  reservations.reservedGiftIds = new Set(states[0].reservedGiftIds);
  reservations.tokenByGiftId = new Map(
    tokens.flatMap((token, index) => states[index].ownGiftIds.map(giftId => [giftId, token])),
  );
  renderPage();
  if (socket?.readyState === WebSocket.OPEN) {
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  }
}

export function synchronizePage() {
  enqueueUpdate(loadSnapshot);
}

/** @param {MessageEvent<string>} event */
function handleMessage(event) {
  const message = JSON.parse(event.data);
  if (message.type === 'reservation_changed') {
    enqueueUpdate(() => setGiftReserved(message.giftId, message.isReserved));
  } else {
    synchronizePage();
  }
}

function scheduleReconnect() {
  socket = undefined;
  // The jitter spreads the reconnections of many pages after a server restart.
  setTimeout(resumeUpdates, reconnectDelayMs * (1 + Math.random()));
  reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
}

export function connectSocket() {
  if (socket || !navigator.onLine || hasEventEnded()) {
    return;
  }
  socket = new WebSocket(`${location.origin.replace('http', 'ws')}${location.pathname}/live`);
  socket.addEventListener('open', synchronizePage);
  socket.addEventListener('message', handleMessage);
  socket.addEventListener('close', scheduleReconnect);
}

/** Does not wait for the socket, so that the page polls where a network blocks WebSockets. */
export function resumeUpdates() {
  if (navigator.onLine && !document.hidden) {
    connectSocket();
    synchronizePage();
  }
}
