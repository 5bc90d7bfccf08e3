import { useTranslation } from 'react-i18next';
import type { CollectionSummary } from '../../api';
import { CollectionNameForm, ConfirmDialog, OptionSheet, Sheet } from '../../components';
import { useDeleteCollection, useRenameCollection } from '../../libs/hooks/useCollections';
import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { useIsOffline } from '../../libs/hooks/useIsOffline';

export type CollectionActionStep = 'menu' | 'rename' | 'delete' | 'closed';

type CollectionActionsProps = {
  collection: CollectionSummary;
  step: CollectionActionStep;
  onStepChange: (step: CollectionActionStep) => void;
};

/** A collection's menu, and the rename sheet and delete dialog that it leads to. */
export function CollectionActions({ collection, step, onStepChange }: CollectionActionsProps) {
  const { t } = useTranslation(['collections', 'common']);
  const getErrorMessage = useErrorMessage('collections');
  const isOffline = useIsOffline();
  const renameCollection = useRenameCollection();
  const deleteCollection = useDeleteCollection();

  const handleClose = () => onStepChange('closed');

  const handleRename = async (name: string) => {
    await renameCollection.mutateAsync({ collectionId: collection.id, name });
    handleClose();
  };

  const openDeleteDialog = () => {
    deleteCollection.reset();
    onStepChange('delete');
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
            onSelect: openDeleteDialog,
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
        visible={step === 'delete'}
        title={t('delete.title', { name: collection.name })}
        message={t('delete.message')}
        confirmLabel={t('common:actions.delete')}
        destructive
        pending={deleteCollection.isPending}
        disabled={isOffline}
        error={deleteCollection.error ? getErrorMessage(deleteCollection.error) : undefined}
        onConfirm={() => deleteCollection.mutate(collection.id, { onSuccess: handleClose })}
        onCancel={handleClose}
      />
    </>
  );
}
