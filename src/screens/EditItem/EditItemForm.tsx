import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ItemDetail } from '../../api';
import { Button, DiscardDialog, FieldMessage, Screen, useDiscardGuard } from '../../components';
import {
  CollectionsField,
  PhotoField,
  TitleField,
  useItemForm,
  type ItemFormOutput,
} from '../../components/ItemForm';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useUpdateItem, useUploadItemPhoto } from '../../libs/hooks/useItems';
import { spacing } from '../../libs/theme';
import { PriceFields } from './PriceFields';

function useSaveChanges(itemId: string) {
  const updateItem = useUpdateItem();
  const uploadPhoto = useUploadItemPhoto();

  return useMutation({
    async mutationFn({ pickedPhoto, price, ...fields }: ItemFormOutput) {
      await updateItem.mutateAsync({ itemId, changes: { ...fields, savedPrice: price } });
      if (pickedPhoto) {
        await uploadPhoto.mutateAsync({ itemId, photo: pickedPhoto });
      }
    },
  });
}

export function EditItemForm({ item, header }: { item: ItemDetail; header: ReactNode }) {
  const { t } = useTranslation(['addItem', 'common']);
  const getErrorMessage = useErrorMessage('addItem');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const saveChanges = useSaveChanges(item.id);
  const { control, handleSubmit, hasChanges } = useItemForm({
    title: item.title,
    price: item.savedPrice,
    currentPrice: item.currentPrice,
    targetPrice: item.targetPrice,
    currency: item.currency,
    collectionIds: item.collections.map(({ id }) => id),
  });
  const discardGuard = useDiscardGuard(hasChanges);

  const submitForm = handleSubmit(values =>
    saveChanges.mutate(values, {
      onSuccess() {
        discardGuard.allowLeaving();
        navigation.goBack();
      },
    }),
  );

  const footer = (
    <>
      {saveChanges.isError && (
        <FieldMessage tone="danger" message={getErrorMessage(saveChanges.error)} />
      )}
      <Button
        label={t('common:actions.save')}
        disabled={isOffline}
        pending={saveChanges.isPending}
        onPress={() => submitForm()}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollable contentStyle={styles.content}>
      <PhotoField control={control} photo={item.photo} storeName={item.storeName} />
      <TitleField control={control} />
      <PriceFields control={control} item={item} />
      <CollectionsField control={control} />
      <DiscardDialog guard={discardGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
