import { useTranslation } from 'react-i18next';
import { FieldMessage } from '../../components';
import type { CheckoutOutcome } from '../../libs/hooks/useBilling';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { ApiError } from '../../services/apiError';

type CheckoutNoticeProps = {
  outcome: CheckoutOutcome | undefined;
  error: Error | null;
};

export function CheckoutNotice({ outcome, error }: CheckoutNoticeProps) {
  const { t } = useTranslation('paywall');
  const getErrorMessage = useErrorMessage('paywall');

  if (error) {
    const message = error instanceof ApiError ? getErrorMessage(error) : t('outcomes.storeFailure');
    return <FieldMessage message={message} tone="danger" />;
  }
  switch (outcome) {
    case 'inactive':
      return <FieldMessage message={t('outcomes.inactive')} tone="danger" />;
    case 'pending':
      return <FieldMessage message={t('outcomes.pending')} icon="time-outline" />;
    case 'cancelled':
    case 'nothingToRestore':
      return <FieldMessage message={t(`outcomes.${outcome}`)} icon="information-circle-outline" />;
    default:
      return null;
  }
}
