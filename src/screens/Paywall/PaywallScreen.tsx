import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, QueryView, Screen, useShowToast } from '../../components';
import { useAccount } from '../../libs/hooks/useAccount';
import { useCountUsage } from '../../libs/hooks/useUsageStatistics';
import type { ScreenProps } from '../../navigation/routes';
import { AlreadyPro } from './AlreadyPro';
import { PlanOffer } from './PlanOffer';
import { PlanOptionsSkeleton } from './PlanOptions';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation('paywall');
  const showToast = useShowToast();
  const countUsage = useCountUsage();
  const accountQuery = useAccount();
  const { data: account, refetch } = accountQuery;
  const [wasFree, setWasFree] = useState(false);
  if (account?.plan === 'free' && !wasFree) {
    setWasFree(true);
  }
  // A purchase, a restore and the approval of a pending payment all end here.
  const hasUpgraded = wasFree && account?.plan === 'pro';
  const isFocused = useIsFocused();

  useEffect(() => countUsage('paywall_opened'), [countUsage]);

  // A 402 can open this screen while the cache still holds a plan that has lapsed.
  useEffect(() => {
    refetch();
  }, [refetch]);

  useEffect(() => {
    if (hasUpgraded && isFocused) {
      showToast({ message: t('success') });
      navigation.goBack();
    }
  }, [hasUpgraded, isFocused, navigation, showToast, t]);

  if (account && wasFree) {
    return <PlanOffer account={account} />;
  }
  return (
    <Screen header={<Header leading="close" />} scrollable>
      <QueryView query={accountQuery} skeleton={<PlanOptionsSkeleton />}>
        {({ proExpiresAt }) => <AlreadyPro expiresAt={proExpiresAt} />}
      </QueryView>
    </Screen>
  );
}
