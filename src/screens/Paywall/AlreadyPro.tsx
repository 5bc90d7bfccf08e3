import { useTranslation } from 'react-i18next';
import { EmptyState, useShowToast } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { usePlatform } from '../../services/platform';

export function AlreadyPro({ expiresAt }: { expiresAt: string | null }) {
  const { t } = useTranslation('paywall');
  const { billing } = usePlatform();
  const { formatDate } = useFormatters();
  const showToast = useShowToast();

  const openManagement = () =>
    billing
      .openManagement()
      .catch(() => showToast({ message: t('outcomes.storeFailure'), tone: 'danger' }));

  return (
    <EmptyState
      icons={['infinite', 'heart', 'checkmark-circle']}
      title={t('alreadyPro.title')}
      message={
        expiresAt
          ? t('alreadyPro.messageWithDate', { date: formatDate(new Date(expiresAt)) })
          : t('alreadyPro.message')
      }
      action={{ label: t('alreadyPro.manage'), variant: 'outline', onPress: openManagement }}
    />
  );
}
