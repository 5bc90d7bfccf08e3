import { Image } from 'expo-image';
import { useWindowDimensions, View } from 'react-native';
import { CardFanArtwork } from '../../components';
import { useItems } from '../../libs/hooks/useItems';
import { createStyles, radii, shadows } from '../../libs/theme';

// On a shorter screen the artwork would push the plans below the fold.
const MIN_WINDOW_HEIGHT = 700;

/** Three of the user's own photos, or the drawn cards when there are fewer. */
export function PhotoFan() {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const { data: items = [] } = useItems();
  const [center, left, right] = items.filter(item => item.photo !== null);

  if (height < MIN_WINDOW_HEIGHT) {
    return null;
  }
  const cards = center &&
    left &&
    right && [
      { item: left, style: styles.leftCard },
      { item: right, style: styles.rightCard },
      { item: center, style: styles.centerCard },
    ];
  return (
    <View aria-hidden style={styles.fan}>
      {cards ? (
        cards.map(({ item, style }) => (
          <View key={item.id} style={[styles.card, style]}>
            <Image source={item.photo?.gridUrl} accessibilityLabel="" style={styles.photo} />
          </View>
        ))
      ) : (
        <CardFanArtwork icons={['gift-outline', 'heart', 'infinite']} />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  fan: { height: 184, alignItems: 'center', justifyContent: 'center' },
  card: {
    position: 'absolute',
    width: 124,
    height: 152,
    padding: 4,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  leftCard: { transform: [{ translateX: -94 }, { translateY: 4 }, { rotate: '-9deg' }] },
  rightCard: { transform: [{ translateX: 94 }, { translateY: 4 }, { rotate: '9deg' }] },
  centerCard: { width: 134, height: 166, transform: [{ translateY: -4 }] },
  photo: { flex: 1, borderRadius: radii.control, backgroundColor: colors.surface },
}));
