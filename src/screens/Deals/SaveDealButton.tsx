import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { DealCard } from '../../api';
import { IconButton, useShowToast } from '../../components';
import { useSaveDeal } from '../../libs/hooks/useDeals';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { usePaywall } from '../../libs/hooks/usePaywall';
import { useRequestPushPermission } from '../../libs/hooks/usePushPermission';
import { hasErrorCode } from '../../services/apiError';

type SaveDealButtonProps = {
  deal: DealCard;
  variant: 'plain' | 'overlay';
  style?: StyleProp<ViewStyle>;
};

/** A filled heart opens the saved item: removing it would also discard its price history. */
export function SaveDealButton({ deal, ...buttonProps }: SaveDealButtonProps) {
  const { t } = useTranslation('deals');
  const navigation = useNavigation();
  const showToast = useShowToast();
  const showErrorToast = useErrorToast('deals');
  const openPaywall = usePaywall();
  const requestPushPermission = useRequestPushPermission();
  const isOffline = useIsOffline();
  const { saveAsItem, isSaving } = useSaveDeal(deal.id);
  const { savedItemId, title } = deal;

  const handleSave = async (): Promise<void> => {
    try {
      const savedDeal = await saveAsItem();
      showToast({ message: t(savedDeal.isCreated ? 'card.saved' : 'card.alreadySaved') });
      requestPushPermission(savedDeal);
    } catch (error) {
      if (!hasErrorCode(error, 'item_limit_reached')) {
        showErrorToast(error);
      } else if (await openPaywall()) {
        await handleSave();
      }
    }
  };

  if (savedItemId !== null) {
    return (
      <IconButton
        {...buttonProps}
        icon="heart"
        color="accent"
        label={t('card.openSaved', { title })}
        onPress={() => navigation.navigate('ItemDetail', { itemId: savedItemId })}
      />
    );
  }
  return (
    <IconButton
      {...buttonProps}
      icon="heart-outline"
      label={t('card.save', { title })}
      pending={isSaving}
      disabled={isOffline}
      onPress={handleSave}
    />
  );
}
