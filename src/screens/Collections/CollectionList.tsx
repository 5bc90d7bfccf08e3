import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CollectionSummary } from '../../api';
import { Avatar, DraggableList, EmptyState, IconButton, ListRow } from '../../components';
import { useReorderCollections } from '../../libs/hooks/useCollections';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useOpenCollection } from '../../libs/hooks/useOpenCollection';
import { CollectionActions, type CollectionActionStep } from './CollectionActions';

export function CollectionList({ collections }: { collections: CollectionSummary[] }) {
  const { t } = useTranslation('collections');
  const openCollection = useOpenCollection();
  const showErrorToast = useErrorToast('collections');
  const isOffline = useIsOffline();
  const reorderCollections = useReorderCollections();
  const [selectedCollection, setSelectedCollection] = useState<CollectionSummary>();
  const [actionStep, setActionStep] = useState<CollectionActionStep>('closed');

  const openMenu = (collection: CollectionSummary) => {
    setSelectedCollection(collection);
    setActionStep('menu');
  };

  const handleReorder = (reorderedCollections: CollectionSummary[]) =>
    reorderCollections.mutate(
      reorderedCollections.map(({ id }) => id),
      { onError: showErrorToast },
    );

  const renderRow = (collection: CollectionSummary, dragHandle: ReactElement) => (
    <ListRow
      title={collection.name}
      subtitle={t('itemCount', { count: collection.itemCount })}
      leading={<Avatar name={collection.name} size={44} shape="square" />}
      onPress={() => openCollection(collection.id)}
      trailing={
        <>
          <IconButton
            icon="ellipsis-horizontal"
            label={t('actionsFor', { name: collection.name })}
            color="textSecondary"
            disabled={isOffline}
            onPress={() => openMenu(collection)}
          />
          {dragHandle}
        </>
      }
    />
  );

  return (
    <>
      <DraggableList
        data={collections}
        getRowName={collection => collection.name}
        renderRow={renderRow}
        onReorder={handleReorder}
        disabled={isOffline}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            icons={['home-outline', 'albums', 'bicycle-outline']}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
      {selectedCollection && (
        <CollectionActions
          collection={selectedCollection}
          step={actionStep}
          onStepChange={setActionStep}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
