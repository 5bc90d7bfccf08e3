import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from '../../api';
import { ListRow, OptionSheet } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { LANGUAGE_NAMES, LANGUAGES } from '../../locales';
import { usePlatform } from '../../services/platform';
import { useSaveSetting } from './useSaveSetting';

export function GeneralSection({ account }: { account: Account }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();

  return (
    <>
      {account.proExpiresAt !== null && (
        <SubscriptionRow expiresAt={new Date(account.proExpiresAt)} />
      )}
      <ListRow
        icon="albums-outline"
        title={t('collections')}
        value={String(account.collectionCount)}
        showChevron
        onPress={() => navigation.navigate('Collections')}
      />
      <ListRow
        icon="bag-check-outline"
        title={t('bought')}
        value={String(account.boughtCount)}
        showChevron
        onPress={() => navigation.navigate('Bought')}
      />
      <LanguageRow language={account.locale} />
    </>
  );
}

function SubscriptionRow({ expiresAt }: { expiresAt: Date }) {
  const { t } = useTranslation('profile');
  const { formatDate } = useFormatters();
  const { billing } = usePlatform();
  const isOffline = useIsOffline();
  const showErrorToast = useErrorToast();

  return (
    <ListRow
      icon="card-outline"
      title={t('plan.manage')}
      subtitle={t('plan.paidUntil', { date: formatDate(expiresAt) })}
      showChevron
      disabled={isOffline}
      onPress={() => billing.openManagement().catch(showErrorToast)}
    />
  );
}

function LanguageRow({ language }: { language: Account['locale'] }) {
  const { t } = useTranslation('profile');
  const isOffline = useIsOffline();
  const saveSetting = useSaveSetting();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('language')}
        value={LANGUAGE_NAMES[language]}
        showChevron
        disabled={isOffline}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title={t('language')}
        onClose={() => setIsChoosing(false)}
        options={LANGUAGES.map(locale => ({
          label: LANGUAGE_NAMES[locale],
          selected: locale === language,
          disabled: isOffline,
          onSelect: () => saveSetting({ locale }),
        }))}
      />
    </>
  );
}
