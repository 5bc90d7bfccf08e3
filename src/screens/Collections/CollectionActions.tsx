import { useTranslation } from 'react-i18next';
import type { CollectionSummary } from '../../api';
import { CollectionNameForm, ConfirmDialog, OptionSheet, Sheet } from '../../components';
import { useDeleteCollection, useRenameCollection } from '../../libs/hooks/useCollections';
import { useConfirmation } from '../../libs/hooks/useConfirmation';

export type CollectionActionStep = 'menu' | 'rename' | 'closed';

type CollectionActionsProps = {
  collection: CollectionSummary;
  step: CollectionActionStep;
  onStepChange: (step: CollectionActionStep) => void;
};

/** A collection's menu, and the rename sheet and delete dialog that it leads to. */
export function CollectionActions({ collection, step, onStepChange }: CollectionActionsProps) {
  const { t } = useTranslation(['collections', 'common']);
  const renameCollection = useRenameCollection();
  const deleteCollection = useDeleteCollection();
  const { openDialog, closeDialog, dialogProps } = useConfirmation(deleteCollection);

  const handleClose = () => onStepChange('closed');

  const handleRename = async (name: string) => {
    await renameCollection.mutateAsync({ collectionId: collection.id, name });
    handleClose();
  };

  return (
    <>
      <OptionSheet
        visible={step === 'menu'}
        title={collection.name}
        onClose={handleClose}
        options={[
          { label: t('rename'), icon: 'pencil-outline', onSelect: () => onStepChange('rename') },
          {
            label: t('common:actions.delete'),
            icon: 'trash-outline',
            destructive: true,
            onSelect: openDialog,
          },
        ]}
      />
      <Sheet visible={step === 'rename'} title={t('renameTitle')} onClose={handleClose}>
        <CollectionNameForm
          initialName={collection.name}
          submitLabel={t('common:actions.save')}
          onSubmit={handleRename}
        />
      </Sheet>
      <ConfirmDialog
        {...dialogProps}
        title={t('delete.title', { name: collection.name })}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        destructive
        onConfirm={() => deleteCollection.mutate(collection.id, { onSuccess: closeDialog })}
      />
    </>
  );
}
