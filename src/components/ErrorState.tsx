import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

type ErrorStateProps = { title?: string; message: string; onRetry: () => void; retrying?: boolean };

export function ErrorState({ title, message, onRetry, retrying }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icons={['cloud-outline', 'alert-circle', 'refresh']}
      title={title ?? t('loadError.title')}
      message={message}
      action={{ label: t('actions.retry'), onPress: () => onRetry(), pending: retrying }}
    />
  );
}
