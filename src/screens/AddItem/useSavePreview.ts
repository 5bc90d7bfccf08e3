import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ItemCreate } from '../../api';
import { useShowToast } from '../../components';
import type { ItemFormOutput } from '../../components/ItemForm';
import { useSaveItem, useUploadItemPhoto } from '../../libs/hooks/useItems';
import { usePaywall } from '../../libs/hooks/usePaywall';
import { useRequestPushPermission } from '../../libs/hooks/usePushPermission';
import { hasErrorCode } from '../../services/apiError';
import type { PickedPhoto } from '../../services/platform';

/** Saves the form, through Paywall when the plan is full, and then uploads the picked photo. */
export function useSavePreview() {
  const { t } = useTranslation('addItem');
  const saveItem = useSaveItem();
  const uploadPhoto = useUploadItemPhoto();
  const openPaywall = usePaywall();
  const requestPushPermission = useRequestPushPermission();
  const showToast = useShowToast();

  const saveWithinPlan = async (body: ItemCreate) => {
    try {
      return await saveItem.mutateAsync(body);
    } catch (error) {
      if (hasErrorCode(error, 'item_limit_reached') && (await openPaywall())) {
        return saveItem.mutateAsync(body);
      }
      throw error;
    }
  };

  /** The item exists by now, so a failed upload is reported without failing the save. */
  const completeNewItem = async (itemId: string, photo: PickedPhoto | null) => {
    try {
      if (photo) {
        await uploadPhoto.mutateAsync({ itemId, photo });
      }
      showToast({ message: t('saved') });
    } catch {
      showToast({ message: t('photo.uploadFailed'), tone: 'danger' });
    }
  };

  return useMutation({
    async mutationFn({ url, values }: { url: string; values: ItemFormOutput }) {
      const { title, price, currency, collectionIds, pickedPhoto } = values;
      const body = { url, title, savedPrice: price, currency, collectionIds };
      const result = await saveWithinPlan(body);
      if (result.isCreated) {
        await completeNewItem(result.item.id, pickedPhoto);
      }
      return result;
    },
    onSuccess({ item, isCreated }) {
      if (isCreated) {
        requestPushPermission(item);
      }
    },
  });
}
