import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { TabHeader } from '../../navigation/TabHeader';

export function EventsScreen() {
  const { t } = useTranslation('profile');
  return <Screen header={<TabHeader title={t('tabs.events')} />}>{null}</Screen>;
}
