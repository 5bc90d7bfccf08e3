import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  ListSkeleton,
  NewCollectionSheet,
  QueryView,
  Screen,
} from '../../components';
import { useCollections } from '../../libs/hooks/useCollections';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { CollectionList } from './CollectionList';

export function CollectionsScreen() {
  const { t } = useTranslation(['collections', 'wishlist']);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const collectionsQuery = useCollections();
  const [isCreateSheetVisible, setIsCreateSheetVisible] = useState(false);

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
      <NewCollectionSheet
        visible={isCreateSheetVisible}
        onClose={() => setIsCreateSheetVisible(false)}
      />
    </Screen>
  );
}
