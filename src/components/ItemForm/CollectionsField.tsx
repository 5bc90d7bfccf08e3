import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCollections } from '../../libs/hooks/useCollections';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { spacing } from '../../libs/theme';
import { toggleValue } from '../../libs/utils/arrays';
import { Chip } from '../Chip';
import { NewCollectionSheet } from '../NewCollectionSheet';
import { Text } from '../Text';
import type { ItemFormControl } from './itemFormSchema';

export function CollectionsField({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation(['addItem', 'common']);
  const isOffline = useIsOffline();
  const collectionsQuery = useCollections();
  const [isCreating, setIsCreating] = useState(false);
  const { field } = useController({ control, name: 'collectionIds' });
  const selectedIds = field.value;

  const toggleCollection = (id: string) => field.onChange(toggleValue(selectedIds, id));

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {t('fields.collections')}
      </Text>
      <View style={styles.chips}>
        {collectionsQuery.data?.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            role="checkbox"
            selected={selectedIds.includes(id)}
            onPress={() => toggleCollection(id)}
          />
        ))}
        {collectionsQuery.isLoadingError && (
          <Chip
            label={t('common:actions.retry')}
            icon="refresh"
            onPress={() => collectionsQuery.refetch()}
          />
        )}
        <Chip
          label={t('fields.newCollection')}
          icon="add"
          disabled={isOffline}
          onPress={() => setIsCreating(true)}
        />
      </View>
      <NewCollectionSheet
        visible={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={({ id }) => toggleCollection(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
