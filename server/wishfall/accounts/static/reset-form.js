// The mailed link carries the token in its fragment, which the server never receives.
const tokenInput = /** @type {HTMLInputElement} */ (document.getElementById('token'));
tokenInput.value ||= location.hash.slice(1);
