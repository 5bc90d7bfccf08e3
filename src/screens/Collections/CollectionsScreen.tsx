import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Header, ListSkeleton, QueryView, Screen, Sheet } from '../../components';
import { useCollections, useCreateCollection } from '../../libs/hooks/useCollections';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { CollectionList } from './CollectionList';
import { CollectionNameForm } from './CollectionNameForm';

export function CollectionsScreen() {
  const { t } = useTranslation(['collections', 'wishlist', 'common']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const collectionsQuery = useCollections();
  const createCollection = useCreateCollection();
  const [isCreateSheetVisible, setIsCreateSheetVisible] = useState(false);

  const handleCreate = async (name: string) => {
    await createCollection.mutateAsync(name);
    setIsCreateSheetVisible(false);
  };

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          trailing={
            <Button
              label={t('wishlist:bought.title')}
              variant="link"
              size="small"
              onPress={() => navigation.navigate('Bought')}
            />
          }
        />
      }
      footer={
        <Button
          label={t('new')}
          icon="add"
          disabled={isOffline}
          onPress={() => setIsCreateSheetVisible(true)}
        />
      }
    >
      <QueryView query={collectionsQuery} skeleton={<ListSkeleton photoSize={44} />}>
        {collections => <CollectionList collections={collections} />}
      </QueryView>
      <Sheet
        visible={isCreateSheetVisible}
        title={t('new')}
        onClose={() => setIsCreateSheetVisible(false)}
      >
        <CollectionNameForm submitLabel={t('common:actions.create')} onSubmit={handleCreate} />
      </Sheet>
    </Screen>
  );
}
