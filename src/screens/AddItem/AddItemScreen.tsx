import { HttpStatusCode } from 'axios';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  Button,
  DiscardDialog,
  FieldMessage,
  Header,
  QueryView,
  Screen,
  useDiscardGuard,
} from '../../components';
import { ItemFormSkeleton, useItemForm } from '../../components/ItemForm';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { usePreview } from '../../libs/hooks/usePreview';
import { spacing } from '../../libs/theme';
import type { ScreenProps } from '../../navigation/routes';
import { hasErrorStatus } from '../../services/apiError';
import { LinkField } from './LinkField';
import { LinkOnlyFields } from './LinkOnlyFields';
import { PastePrompt } from './PastePrompt';
import { PreviewFields } from './PreviewFields';
import { useAddItemExits } from './useAddItemExits';
import { useSavePreview } from './useSavePreview';

export function AddItemScreen({ navigation, route }: ScreenProps<'AddItem'>) {
  const text = route.params?.text ?? '';
  // Each link, whether typed, pasted or shared, starts a new form.
  return (
    <AddItemForm
      key={text}
      text={text}
      onTextChange={link => navigation.setParams({ text: link })}
    />
  );
}

function AddItemForm({
  text,
  onTextChange,
}: {
  text: string;
  onTextChange: (text: string) => void;
}) {
  const { t } = useTranslation('addItem');
  const getErrorMessage = useErrorMessage('addItem');
  const isOffline = useIsOffline();
  const [editedLink, setEditedLink] = useState<string | null>(null);
  const previewQuery = usePreview(text);
  const { preview, existingItemId } = previewQuery.data ?? {};

  const submittedLink = preview?.url.replace(/^https:\/\//, '') ?? text;
  const link = editedLink ?? submittedLink;
  const isLinkEdited = link !== submittedLink;
  const isLinkInvalid = hasErrorStatus(previewQuery.error, HttpStatusCode.UnprocessableEntity);
  const isLinkRead = !!preview && !preview.failure && !isLinkEdited;
  const needsLink = text === '' || isLinkInvalid;
  const requestError = preview ? null : previewQuery.error;

  const { control, handleSubmit, hasChanges } = useItemForm(preview ?? {});
  const discardGuard = useDiscardGuard(hasChanges || isLinkEdited);
  const exits = useAddItemExits(discardGuard.allowLeaving);
  const savePreview = useSavePreview();

  const openExistingItem = useEffectEvent(exits.openExistingItem);
  useEffect(() => {
    if (existingItemId) {
      openExistingItem(existingItemId);
    }
  }, [existingItemId]);

  const readLink = (newText: string) => {
    Keyboard.dismiss();
    setEditedLink(null);
    if (newText.trim() !== submittedLink) {
      onTextChange(newText.trim());
    }
  };

  const saveItem = (url: string) => {
    return handleSubmit(values =>
      savePreview.mutate(
        { url, values },
        {
          onSuccess: ({ item, isCreated }) =>
            isCreated ? exits.leaveAfterSave() : exits.openExistingItem(item.id),
        },
      ),
    )();
  };

  const retryPreview = () => previewQuery.refetch();
  const fields =
    requestError && !isOffline ? (
      <LinkOnlyFields control={control} error={requestError} onRetry={retryPreview} />
    ) : (
      <QueryView query={previewQuery} skeleton={<ItemFormSkeleton />}>
        {() =>
          preview && <PreviewFields control={control} preview={preview} onRetry={retryPreview} />
        }
      </QueryView>
    );

  const footer = (
    <>
      {savePreview.isError && (
        <FieldMessage tone="danger" message={getErrorMessage(savePreview.error)} />
      )}
      {needsLink || isLinkEdited ? (
        <Button
          label={t('link.submit')}
          disabled={isOffline || !isLinkEdited || link.trim() === ''}
          onPress={() => readLink(link)}
        />
      ) : (
        <Button
          label={t('save')}
          disabled={isOffline || !(preview || requestError) || previewQuery.isFetching}
          pending={savePreview.isPending}
          onPress={() => saveItem(preview?.url ?? text)}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<Header title={t('title')} leading="close" />}
      footer={footer}
      scrollable
      contentStyle={styles.content}
    >
      <LinkField
        value={link}
        isReading={previewQuery.isFetching}
        isRead={isLinkRead}
        error={isLinkInvalid && !isLinkEdited ? t('errors.invalid_url') : undefined}
        onChangeText={setEditedLink}
        onSubmit={readLink}
      />
      {needsLink ? <PastePrompt onPaste={readLink} /> : fields}
      <DiscardDialog guard={discardGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
