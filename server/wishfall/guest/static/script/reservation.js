import { ApiError, createReservation, deleteReservation, getErrorMessage } from './api.js';
import { getElement, messages, runPendingTask, setFormError, showToast } from './dom.js';
import { synchronizePage } from './live.js';
import { buildPrivateLink, getReservationToken, isStorageBlocked } from './tokens.js';
import { getGiftId, reservations, setGiftReserved } from './view.js';

const UNAVAILABLE_GIFT_CODES = ['already_reserved', 'gift_not_found'];

const reserveDialog = getElement('#reserve-dialog', HTMLDialogElement);
const reserveForm = getElement('#reserve-form', HTMLFormElement);
const submitButton = getElement('[type=submit]', HTMLElement, reserveForm);
const chooseAnotherButton = getElement('#choose-another', HTMLElement);
const reservedDialog = getElement('#reserved-dialog', HTMLDialogElement);
const privateLinkInput = getElement('#private-link', HTMLInputElement);
const copyLabel = getElement('#copy-label', HTMLElement);

/**
 * @param {HTMLDialogElement} dialog
 * @param {HTMLElement} card
 */
function openGiftDialog(dialog, card) {
  const row = getElement('.gift-row', HTMLElement, dialog);
  row.replaceChildren(
    getElement('.gift-photo', HTMLElement, card).cloneNode(true),
    getElement('.gift-text', HTMLElement, card).cloneNode(true),
  );
  getElement('.gift-title', HTMLElement, row).removeAttribute('id');
  dialog.showModal();
}

/** @param {HTMLElement} card */
export function openReservedDialog(card) {
  const storeUrl = getElement('a', HTMLAnchorElement, card).href;
  getElement('#reserved-buy', HTMLAnchorElement).href = storeUrl;
  getElement('#private-link-warning', HTMLElement).hidden = !isStorageBlocked;
  privateLinkInput.value = buildPrivateLink(reservations.tokenByGiftId.get(getGiftId(card)) ?? '');
  copyLabel.textContent = messages['privateLink.copy'];
  openGiftDialog(reservedDialog, card);
}

/** @param {unknown} error */
function showReserveError(error) {
  setFormError(reserveForm, getErrorMessage(error));
  if (error instanceof ApiError && UNAVAILABLE_GIFT_CODES.includes(error.code)) {
    submitButton.hidden = true;
    chooseAnotherButton.hidden = false;
    chooseAnotherButton.focus();
  }
}

/** @param {HTMLElement} card */
async function reserveGift(card) {
  const giftId = getGiftId(card);
  const token = getReservationToken();
  const guestName = getElement('#guest-name', HTMLInputElement).value;
  setFormError(reserveForm, '');
  try {
    await createReservation(token, { giftId, guestName });
    reservations.tokenByGiftId.set(giftId, token);
    setGiftReserved(giftId, true);
    reserveDialog.close();
    openReservedDialog(card);
  } catch (error) {
    showReserveError(error);
  }
  synchronizePage();
}

/** @param {HTMLElement} card */
export function openReserveDialog(card) {
  setFormError(reserveForm, '');
  submitButton.hidden = false;
  chooseAnotherButton.hidden = true;
  reserveForm.onsubmit = event => {
    event.preventDefault();
    runPendingTask(submitButton, () => reserveGift(card));
  };
  openGiftDialog(reserveDialog, card);
}

/** @param {HTMLElement} card */
export async function cancelReservation(card) {
  const giftId = getGiftId(card);
  try {
    await deleteReservation(reservations.tokenByGiftId.get(giftId) ?? '', giftId);
    setGiftReserved(giftId, false);
    showToast(messages['gift.cancelled']);
  } catch (error) {
    showToast(getErrorMessage(error));
  }
  synchronizePage();
}

export async function copyPrivateLink() {
  try {
    await navigator.clipboard.writeText(privateLinkInput.value);
    copyLabel.textContent = messages['privateLink.copied'];
  } catch {
    // Some messengers' browsers deny clipboard access; a selection can be copied by hand.
    privateLinkInput.focus();
    privateLinkInput.select();
  }
}
