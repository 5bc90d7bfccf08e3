import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable, useShowToast } from '../../components';
import { useCountUsage } from '../../libs/hooks/useUsageStatistics';

type StoreLinkProps = { url: string; style: StyleProp<ViewStyle>; children: ReactNode };

export function StoreLink({ url, style, children }: StoreLinkProps) {
  const { t } = useTranslation('deals');
  const showToast = useShowToast();
  const countUsage = useCountUsage();

  const openStore = () => {
    countUsage('deal_opened');
    Linking.openURL(url).catch(() => showToast({ message: t('card.openFailed'), tone: 'danger' }));
  };

  return (
    <Touchable
      role="link"
      accessibilityHint={t('card.openHint')}
      feedback="fade"
      onPress={openStore}
      style={style}
    >
      {children}
    </Touchable>
  );
}
