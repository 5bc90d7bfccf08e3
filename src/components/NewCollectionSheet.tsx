import { useTranslation } from 'react-i18next';
import type { CollectionSummary } from '../api';
import { useCreateCollection } from '../libs/hooks/useCollections';
import { CollectionNameForm } from './CollectionNameForm';
import { Sheet } from './Sheet';

type NewCollectionSheetProps = {
  visible: boolean;
  onClose: () => void;
  onCreated?: (collection: CollectionSummary) => void;
};

export function NewCollectionSheet({ visible, onClose, onCreated }: NewCollectionSheetProps) {
  const { t } = useTranslation(['collections', 'common']);
  const createCollection = useCreateCollection();

  const handleSubmit = async (name: string) => {
    const collection = await createCollection.mutateAsync(name);
    onCreated?.(collection);
    onClose();
  };

  return (
    <Sheet visible={visible} title={t('new')} onClose={onClose}>
      <CollectionNameForm submitLabel={t('common:actions.create')} onSubmit={handleSubmit} />
    </Sheet>
  );
}
