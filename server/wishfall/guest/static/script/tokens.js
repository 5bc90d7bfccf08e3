// Reservation tokens are per event, so that a private link grants nothing on another event.
// A browser holds several of them after it opens the private link of another browser.
const RESERVATION_TOKENS_KEY = `wishfall.reservationTokens:${location.pathname}`;
const REPORT_TOKENS_KEY = 'wishfall.reportTokens';
const PRIVATE_LINK_PATTERN = /^#guest=([0-9a-f]{32})$/;

/** @returns {Pick<Storage, 'getItem' | 'setItem'>} */
function createMemoryStorage() {
  const values = new Map();
  return { getItem: key => values.get(key), setItem: (key, value) => values.set(key, value) };
}

function canWriteLocalStorage() {
  try {
    localStorage.setItem('wishfall.probe', '1');
    localStorage.removeItem('wishfall.probe');
    return true;
  } catch {
    return false;
  }
}

export const isStorageBlocked = !canWriteLocalStorage();
const storage = isStorageBlocked ? createMemoryStorage() : localStorage;

/** @param {string} key */
function readTokens(key) {
  return storage.getItem(key)?.split(',') ?? [];
}

/**
 * @param {string} key
 * @param {string} token
 */
function addToken(key, token) {
  storage.setItem(key, [...new Set([...readTokens(key), token])].join(','));
  return token;
}

function generateToken() {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
}

/** @param {string} key */
function getOrCreateToken(key) {
  return readTokens(key)[0] ?? addToken(key, generateToken());
}

export function listReservationTokens() {
  return readTokens(RESERVATION_TOKENS_KEY);
}

export function getReservationToken() {
  return getOrCreateToken(RESERVATION_TOKENS_KEY);
}

export function getReportToken() {
  return getOrCreateToken(REPORT_TOKENS_KEY);
}

/** @param {string} token */
export function buildPrivateLink(token) {
  return `${location.origin}${location.pathname}#guest=${token}`;
}

export function importPrivateLinkToken() {
  const match = PRIVATE_LINK_PATTERN.exec(location.hash);
  if (!match) {
    return;
  }
  addToken(RESERVATION_TOKENS_KEY, match[1]);
  // The address bar is what guests forward. Without storage, a reload needs the fragment.
  if (!isStorageBlocked) {
    history.replaceState(null, '', location.pathname + location.search);
  }
}
