import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EventDetail, Gift } from '../../api';
import { ConfirmDialog, DraggableList, IconButton } from '../../components';
import { useConfirmation } from '../../libs/hooks/useConfirmation';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useRemoveGift, useReorderGifts } from '../../libs/hooks/useEvents';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { spacing } from '../../libs/theme';
import { GiftListHeading } from './GiftListHeading';
import { GiftRow } from './GiftRow';

/** The screen's scroll container, with `header` above the gifts. */
export function GiftList({ event, header }: { event: EventDetail; header: ReactNode }) {
  const { t } = useTranslation('events');
  const showErrorToast = useErrorToast('events');
  const isOffline = useIsOffline();
  const reorderGifts = useReorderGifts(event.id);
  const removeGift = useRemoveGift(event.id);
  const { openDialog, closeDialog, dialogProps } = useConfirmation(removeGift, 'events');
  const [giftToRemove, setGiftToRemove] = useState<Gift>();

  const openRemovalDialog = (gift: Gift) => {
    setGiftToRemove(gift);
    openDialog();
  };

  const renderRow = (gift: Gift, dragHandle: ReactElement) => (
    <GiftRow gift={gift}>
      {event.isEditable && (
        <>
          <IconButton
            icon="remove-circle-outline"
            label={t('removal.action', { title: gift.title })}
            color="textSecondary"
            disabled={isOffline}
            onPress={() => openRemovalDialog(gift)}
          />
          {dragHandle}
        </>
      )}
    </GiftRow>
  );

  return (
    <>
      <DraggableList
        data={event.gifts}
        getRowName={gift => gift.title}
        renderRow={renderRow}
        onReorder={gifts => reorderGifts.mutate(gifts, { onError: showErrorToast })}
        disabled={isOffline}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <GiftListHeading event={event} />
          </View>
        }
      />
      {giftToRemove && (
        <ConfirmDialog
          {...dialogProps}
          title={t('removal.title')}
          message={t(giftToRemove.reservation ? 'removal.reservedMessage' : 'removal.message', {
            title: giftToRemove.title,
          })}
          confirmLabel={t('removal.confirm')}
          destructive
          onConfirm={() => removeGift.mutate(giftToRemove.id, { onSuccess: closeDialog })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  header: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
