import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header, QueryView, Screen } from '../../components';
import { useAccount } from '../../libs/hooks/useAccount';
import { spacing } from '../../libs/theme';
import { AccountActions } from './AccountActions';
import { GeneralSection } from './GeneralSection';
import { NotificationsSection } from './NotificationsSection';
import { PlanCard } from './PlanCard';
import { PrivacySection } from './PrivacySection';
import { ProfileSkeleton } from './ProfileSkeleton';

export function ProfileScreen() {
  const { t } = useTranslation('profile');
  const accountQuery = useAccount();

  return (
    <Screen header={<Header title={t('title')} />} scrollable contentStyle={styles.content}>
      <QueryView query={accountQuery} skeleton={<ProfileSkeleton />}>
        {account => (
          <>
            <PlanCard account={account} />
            <GeneralSection account={account} />
            <NotificationsSection account={account} />
            <PrivacySection account={account} />
          </>
        )}
      </QueryView>
      <AccountActions />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.sm },
});
