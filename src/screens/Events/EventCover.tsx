import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import type { EventSummary } from '../../api';
import { Icon, type IconName } from '../../components';
import { OCCASION_ICONS } from '../../components/Event';
import { createStyles, durations, radii } from '../../libs/theme';

export const COVER_ASPECT_RATIO = 358 / 190;

const TILE_GAP = 3;

/** One large and two small tiles. A tile whose photo is missing or not loaded shows an icon. */
export function EventCover({ event, isDimmed }: { event: EventSummary; isDimmed: boolean }) {
  const styles = useStyles();
  const [firstPhoto, secondPhoto, thirdPhoto] = event.coverPhotos;

  return (
    <View style={[styles.cover, isDimmed && styles.dimmedCover]}>
      <View style={styles.largeColumn}>
        <CoverTile
          photoUrl={firstPhoto?.detailUrl}
          icon={OCCASION_ICONS[event.occasion]}
          iconSize={64}
        />
      </View>
      <View style={styles.smallColumn}>
        <CoverTile photoUrl={secondPhoto?.gridUrl} icon="gift-outline" iconSize={28} />
        <CoverTile photoUrl={thirdPhoto?.gridUrl} icon="sparkles-outline" iconSize={28} />
      </View>
    </View>
  );
}

type CoverTileProps = { photoUrl: string | undefined; icon: IconName; iconSize: number };

/** Always crops, unlike the `Photo` component: margins around a photo would break up the collage. */
function CoverTile({ photoUrl, icon, iconSize }: CoverTileProps) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} size={iconSize} color="accent" />
      {photoUrl && (
        <Image
          source={photoUrl}
          recyclingKey={photoUrl}
          contentFit="cover"
          transition={durations.exit}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  cover: {
    aspectRatio: COVER_ASPECT_RATIO,
    flexDirection: 'row',
    gap: TILE_GAP,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  dimmedCover: { opacity: 0.55 },
  largeColumn: { flex: 2 },
  smallColumn: { flex: 1, gap: TILE_GAP },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSurface,
  },
}));
