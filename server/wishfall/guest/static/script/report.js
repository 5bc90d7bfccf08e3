import { createReport, getErrorMessage } from './api.js';
import { getElement, messages, runPendingTask, setFormError, showToast } from './dom.js';
import { getReportToken } from './tokens.js';

const dialog = getElement('#report-dialog', HTMLDialogElement);
const form = getElement('#report-form', HTMLFormElement);

async function sendReport() {
  setFormError(form, '');
  try {
    await createReport(getReportToken(), Object.fromEntries(new FormData(form)));
    form.reset();
    dialog.close();
    showToast(messages['report.sent']);
  } catch (error) {
    setFormError(form, getErrorMessage(error));
  }
}

export function openReportDialog() {
  setFormError(form, '');
  form.onsubmit = event => {
    event.preventDefault();
    runPendingTask(getElement('[type=submit]', HTMLElement, form), sendReport);
  };
  dialog.showModal();
}
