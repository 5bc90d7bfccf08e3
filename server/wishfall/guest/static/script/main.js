import { runPendingTask } from './dom.js';
import { connectSocket, resumeUpdates, synchronizePage } from './live.js';
import { openReportDialog } from './report.js';
import {
  cancelReservation,
  copyPrivateLink,
  openReserveDialog,
  openReservedDialog,
} from './reservation.js';
import { importPrivateLinkToken, listReservationTokens } from './tokens.js';
import { renderPage } from './view.js';

/** @param {HTMLElement} button */
function getGiftCard(button) {
  return /** @type {HTMLElement} */ (button.closest('.gift'));
}

/** @type {Record<string, (button: HTMLElement) => void>} Keyed by the data-action attribute. */
const ACTIONS = {
  reserve: button => openReserveDialog(getGiftCard(button)),
  cancel: button => runPendingTask(button, () => cancelReservation(getGiftCard(button))),
  'show-reservation': button => openReservedDialog(getGiftCard(button)),
  'copy-link': copyPrivateLink,
  report: openReportDialog,
  close: button => button.closest('dialog')?.close(),
};

/** @param {MouseEvent} event */
function handleClick({ target }) {
  const button = target instanceof Element ? target.closest('button') : null;
  if (button?.dataset.action) {
    ACTIONS[button.dataset.action](button);
  } else if (target instanceof HTMLDialogElement) {
    // A dialog's content fills it, so only its backdrop has the dialog itself as the target.
    target.close();
  }
}

function loadOwnReservations() {
  importPrivateLinkToken();
  if (listReservationTokens().length > 0) {
    synchronizePage();
  }
}

document.addEventListener('click', handleClick);
// A suspended tab and an offline browser both miss messages.
document.addEventListener('visibilitychange', resumeUpdates);
window.addEventListener('online', resumeUpdates);
window.addEventListener('online', renderPage);
window.addEventListener('offline', renderPage);
window.addEventListener('hashchange', loadOwnReservations);

renderPage();
loadOwnReservations();
connectSocket();
