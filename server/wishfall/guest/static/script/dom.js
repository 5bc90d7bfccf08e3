const TOAST_DURATION_MS = 5000;

/**
 * @template {Element} T
 * @param {string} selector
 * @param {new () => T} elementType
 * @param {ParentNode} root
 * @returns {T}
 */
export function getElement(selector, elementType, root = document) {
  const element = root.querySelector(selector);
  if (!(element instanceof elementType)) {
    throw new Error(`No ${elementType.name} matches the selector "${selector}"`);
  }
  return element;
}

/** @type {Record<string, string>} */
export const messages = JSON.parse(getElement('#messages', HTMLScriptElement).text);

/** The server-rendered content. It is replaced on a new revision, so it must not be cached. */
export function getEventElement() {
  return getElement('#event', HTMLElement);
}

export function hasEventEnded() {
  return !['published', 'paused'].includes(getEventElement().dataset.state ?? '');
}

let toastTimer = 0;

/** @param {string} text */
export function showToast(text) {
  const toast = getElement('#toast', HTMLElement);
  toast.textContent = text;
  toast.hidden = false;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => (toast.hidden = true), TOAST_DURATION_MS);
}

/**
 * @param {HTMLFormElement} form
 * @param {string} text An empty string hides the error.
 */
export function setFormError(form, text) {
  const notice = getElement('[role=alert]', HTMLElement, form);
  notice.textContent = text;
  notice.hidden = text === '';
}

/**
 * Runs `task` unless `button` is already pending. The button stays enabled to keep the focus.
 * @param {HTMLElement} button
 * @param {() => Promise<void>} task
 */
export async function runPendingTask(button, task) {
  if (button.hasAttribute('aria-busy')) {
    return;
  }
  button.setAttribute('aria-busy', 'true');
  try {
    await task();
  } finally {
    button.removeAttribute('aria-busy');
  }
}
