import { useUpdateAccount, type AccountChanges } from '../../libs/hooks/useAccount';
import { useErrorToast } from '../../libs/hooks/useErrorToast';

export function useSaveSetting(): (changes: AccountChanges) => void {
  const updateAccount = useUpdateAccount();
  const showErrorToast = useErrorToast();
  // `mutate` would report only the last of several quick changes.
  return changes => updateAccount.mutateAsync(changes).catch(showErrorToast);
}
