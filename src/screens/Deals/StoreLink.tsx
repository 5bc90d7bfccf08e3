import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../components';
import { useOpenUrl } from '../../libs/hooks/useOpenUrl';
import { useCountUsage } from '../../libs/hooks/useUsageStatistics';

type StoreLinkProps = { url: string; style: StyleProp<ViewStyle>; children: ReactNode };

export function StoreLink({ url, style, children }: StoreLinkProps) {
  const { t } = useTranslation('deals');
  const openUrl = useOpenUrl();
  const countUsage = useCountUsage();

  const openStore = () => {
    countUsage('deal_opened');
    openUrl(url);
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
