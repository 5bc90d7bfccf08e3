import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back to Wishlist, filtered by a collection. */
export function useOpenCollection(): (collectionId: string) => void {
  const navigation = useNavigation();

  return collectionId =>
    navigation.navigate('Tabs', { screen: 'Wishlist', params: { collectionId } }, { pop: true });
}
