import { getElement, getEventElement, messages } from './dom.js';
import { isStorageBlocked } from './tokens.js';

/** @returns {HTMLElement[]} */
function listGiftCards() {
  return [...getEventElement().querySelectorAll('li')];
}

/** @param {HTMLElement} card */
export function getGiftId(card) {
  return card.dataset.giftId ?? '';
}

export const reservations = {
  reservedGiftIds: new Set(
    listGiftCards()
      .filter(card => card.dataset.reservation === 'other')
      .map(getGiftId),
  ),
  /** @type {Map<string, string>} The gifts that this guest reserved. */
  tokenByGiftId: new Map(),
};

/** @param {HTMLElement} card */
function renderGiftCard(card) {
  const isReserved = reservations.reservedGiftIds.has(getGiftId(card));
  const isOwn = reservations.tokenByGiftId.has(getGiftId(card));
  const canReserve = !isReserved && getEventElement().dataset.state === 'published';
  const badgeText = messages[isOwn ? 'gift.reservedByYou' : 'gift.reserved'];

  card.dataset.reservation = isOwn ? 'own' : isReserved ? 'other' : 'none';
  getElement('.gift-badge span', HTMLElement, card).textContent = isReserved ? badgeText : '';

  const button = getElement('.button', HTMLButtonElement, card);
  button.dataset.action = isOwn ? 'cancel' : 'reserve';
  button.textContent = messages[isOwn ? 'gift.cancel' : 'gift.reserve'];
  button.classList.toggle('button-outline', isOwn);
  button.disabled = !navigator.onLine || !(isOwn || canReserve);
}

/** @param {number} availableCount */
function renderSummary(availableCount) {
  const heading = getElement('#availability', HTMLElement);
  const text = heading.dataset.template?.replace('{available}', String(availableCount)) ?? '';
  // The heading is a live region: assigning the same text would announce it again.
  if (heading.textContent !== text) {
    heading.textContent = text;
  }
  getElement('#all-reserved-notice', HTMLElement).hidden = availableCount > 0;
  getElement('#storage-notice', HTMLElement).hidden = !isStorageBlocked;
}

export function renderPage() {
  const cards = listGiftCards();
  cards.forEach(renderGiftCard);
  if (cards.length > 0) {
    renderSummary(cards.filter(card => card.dataset.reservation === 'none').length);
  }
  getElement('#offline-banner', HTMLElement).hidden = navigator.onLine;
  for (const button of document.querySelectorAll('[type=submit], #open-report')) {
    button.toggleAttribute('disabled', !navigator.onLine);
  }
}

/**
 * @param {string} giftId
 * @param {boolean} isReserved
 */
export function setGiftReserved(giftId, isReserved) {
  if (isReserved) {
    reservations.reservedGiftIds.add(giftId);
  } else {
    reservations.reservedGiftIds.delete(giftId);
    reservations.tokenByGiftId.delete(giftId);
  }
  renderPage();
}

/** @param {Document} page A newer rendering of this page. */
export function replaceContent(page) {
  const newContent = getElement('#event', HTMLElement, page);
  if (newContent.dataset.state === 'removed') {
    // The dialogs and the document's head hold the event's content too.
    location.reload();
  }
  const focusedId = document.activeElement?.id ?? '';
  if (document.querySelector('#hide-reserved:checked')) {
    page.querySelector('#hide-reserved')?.setAttribute('checked', '');
  }
  document.title = page.title;
  getEventElement().replaceWith(newContent);
  document.getElementById(focusedId)?.focus({ preventScroll: true });
}
