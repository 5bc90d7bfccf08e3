import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Account } from '../../api';
import { ListRow, SwitchRow } from '../../components';
import { useExportAccount } from '../../libs/hooks/useAccount';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useOpenLegalPage } from '../../libs/hooks/useOpenLegalPage';
import { useTheme } from '../../libs/theme';
import { SectionHeading } from './SectionHeading';
import { useSaveSetting } from './useSaveSetting';

export function PrivacySection({ account }: { account: Account }) {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const saveSetting = useSaveSetting();
  const showErrorToast = useErrorToast();
  const openLegalPage = useOpenLegalPage();
  const exportAccount = useExportAccount();

  return (
    <>
      <SectionHeading title={t('privacy.title')} />
      <SwitchRow
        icon="stats-chart-outline"
        title={t('privacy.statistics')}
        value={account.statsOptIn}
        disabled={isOffline}
        onValueChange={statsOptIn => saveSetting({ statsOptIn })}
      />
      <ListRow
        icon="download-outline"
        title={t('privacy.export')}
        showChevron={!exportAccount.isPending}
        accessory={exportAccount.isPending && <ActivityIndicator aria-hidden color={colors.text} />}
        pending={exportAccount.isPending}
        disabled={isOffline}
        onPress={() => exportAccount.mutate(undefined, { onError: showErrorToast })}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title={t('privacy.policy')}
        role="link"
        showChevron
        onPress={() => openLegalPage('privacy')}
      />
    </>
  );
}
