import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ItemDetail } from '../../api';
import { Chip } from '../../components';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { useOpenCollection } from '../../libs/hooks/useOpenCollection';
import { spacing } from '../../libs/theme';

/** The collections and events that contain the item. */
export function ItemLinks({ item }: { item: ItemDetail }) {
  const { t } = useTranslation('item');
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  const openCollection = useOpenCollection();

  return (
    <View style={styles.chips}>
      {item.collections.map(({ id, name }) => (
        <Chip key={id} icon="albums-outline" label={name} onPress={() => openCollection(id)} />
      ))}
      {item.collections.length === 0 && (
        <Chip
          icon="add"
          label={t('actions.addToCollection')}
          disabled={isOffline}
          onPress={() => navigation.navigate('EditItem', { itemId: item.id })}
        />
      )}
      {item.events.map(({ id, title }) => (
        <Chip
          key={id}
          icon="gift-outline"
          label={title}
          onPress={() => navigation.navigate('EventDetail', { eventId: id })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
