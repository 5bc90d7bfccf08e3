import { useTranslation } from 'react-i18next';
import type { FetchFailure } from '../../api';
import { Notice } from '../../components';
import { useIsOffline } from '../../libs/hooks/useIsOffline';

const EXPLANATIONS = {
  blocked: 'blocked',
  robots_disallowed: 'blocked',
  not_found: 'notFound',
  timeout: 'unavailable',
  rate_limited: 'unavailable',
  server_error: 'unavailable',
  unreachable: 'unreachable',
  address_not_public: 'unreachable',
  invalid_url: 'notProduct',
  too_many_redirects: 'notProduct',
  too_large: 'notProduct',
  unsupported_content: 'notProduct',
} as const satisfies Record<FetchFailure, string>;

type FailureNoticeProps = {
  failure: FetchFailure;
  onRetry: () => void;
};

export function FailureNotice({ failure, onRetry }: FailureNoticeProps) {
  const { t } = useTranslation(['addItem', 'common']);
  const isOffline = useIsOffline();
  const explanation = EXPLANATIONS[failure];
  const isTemporary = explanation === 'unavailable' || explanation === 'unreachable';

  const retryAction = { label: t('common:actions.retry'), disabled: isOffline, onPress: onRetry };

  return (
    <Notice
      role="alert"
      icon="information-circle"
      title={t(`failure.${explanation}`)}
      message={t('failure.advice')}
      action={isTemporary ? retryAction : undefined}
    />
  );
}
