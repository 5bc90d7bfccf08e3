import { messages } from './dom.js';

const REQUEST_TIMEOUT_MS = 15000;

/** @typedef {{revision: number, reservedGiftIds: string[], ownGiftIds: string[]}} GuestState */

export class ApiError extends Error {
  /** @param {string} code */
  constructor(code) {
    super(`The request failed with code "${code}"`);
    this.code = code;
  }
}

/**
 * @param {string} path Relative to the event's URL.
 * @param {{method?: string, token?: string, body?: object}} options
 */
async function sendRequest(path, { method, token, body } = {}) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(location.pathname + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...(token && { 'X-Guest-Token': token }) },
    body: JSON.stringify(body),
    signal: controller.signal,
  });
  if (!response.ok) {
    throw new ApiError((await response.json()).code);
  }
  return response;
}

/**
 * @param {string | undefined} token
 * @returns {Promise<GuestState>}
 */
export async function fetchState(token) {
  return (await sendRequest('/state', { token })).json();
}

export async function fetchPage() {
  const response = await sendRequest(`?lang=${document.documentElement.lang}`);
  return new DOMParser().parseFromString(await response.text(), 'text/html');
}

/**
 * @param {string} token
 * @param {{giftId: string, guestName: string}} body
 */
export async function createReservation(token, body) {
  await sendRequest('/reserve', { method: 'POST', token, body });
}

/**
 * @param {string} token
 * @param {string} giftId
 */
export async function deleteReservation(token, giftId) {
  await sendRequest(`/reserve?giftId=${giftId}`, { method: 'DELETE', token });
}

/**
 * @param {string} token
 * @param {object} body
 */
export async function createReport(token, body) {
  await sendRequest('/report', { method: 'POST', token, body });
}

/** @param {unknown} error */
export function getErrorMessage(error) {
  const code = error instanceof ApiError ? error.code : 'network';
  return messages[`errors.${code}`] ?? messages['errors.unknown'];
}
