import { useTranslation } from 'react-i18next';
import type { Account } from '../../api';
import { SwitchRow } from '../../components';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { PermissionDeniedCard } from './PermissionDeniedCard';
import { SectionHeading } from './SectionHeading';
import { useSaveSetting } from './useSaveSetting';

const ALERT_SETTINGS = [
  { field: 'notifyDrop', icon: 'trending-down-outline' },
  { field: 'notifyDiscount', icon: 'pricetag-outline' },
  { field: 'notifyRestock', icon: 'cube-outline' },
] as const;

export function NotificationsSection({ account }: { account: Account }) {
  const { t } = useTranslation('profile');
  const isOffline = useIsOffline();
  const saveSetting = useSaveSetting();

  return (
    <>
      <SectionHeading title={t('notifications.title')} />
      {ALERT_SETTINGS.map(({ field, icon }) => (
        <SwitchRow
          key={field}
          icon={icon}
          title={t(`notifications.${field}`)}
          value={account[field]}
          disabled={isOffline}
          onValueChange={value => saveSetting({ [field]: value })}
        />
      ))}
      <PermissionDeniedCard />
    </>
  );
}
