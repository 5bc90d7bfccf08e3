import type { FlatNamespace } from 'i18next';
import { useShowToast } from '../../components/ToastProvider';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that shows a failed request's translated message in a toast. */
export function useErrorToast(namespace?: FlatNamespace): (error: unknown) => void {
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage(namespace);
  return error => showToast({ message: getErrorMessage(error), tone: 'danger' });
}
