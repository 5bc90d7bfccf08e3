import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { createStyles, durations, radii, spacing } from '../libs/theme';
import { getPhotoFit, type Size } from '../libs/utils/photoFit';
import { getInitial } from '../libs/utils/text';
import { Text } from './Text';

const UNMEASURED_FRAME: Size = { width: 64, height: 64 };

export type PhotoSource = Size & { gridUrl: string; detailUrl: string };

type PhotoProps = {
  photo: PhotoSource | null;
  /** Its initial is shown when there is no photo or the photo fails to load. */
  storeName: string;
  resolution?: 'grid' | 'detail';
  /** Shown in the bottom left corner. */
  badge?: ReactNode;
  /** Must give the frame its size. */
  style: StyleProp<ViewStyle>;
};

export function Photo({ photo, storeName, resolution = 'grid', badge, style }: PhotoProps) {
  const styles = useStyles();
  const [frame, setFrame] = useState(UNMEASURED_FRAME);
  // Holds the URL, not a flag, because a recycled list cell keeps its state for the next photo.
  const [failedUrl, setFailedUrl] = useState<string>();
  const url = resolution === 'grid' ? photo?.gridUrl : photo?.detailUrl;

  return (
    <View style={[styles.frame, style]} onLayout={event => setFrame(event.nativeEvent.layout)}>
      {photo && url !== failedUrl ? (
        <Image
          source={url}
          recyclingKey={url}
          contentFit={getPhotoFit(photo, frame)}
          transition={durations.exit}
          accessibilityLabel=""
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <PhotoPlaceholder storeName={storeName} frame={frame} />
      )}
      {badge ? <View style={styles.badge}>{badge}</View> : null}
    </View>
  );
}

function PhotoPlaceholder({ storeName, frame }: { storeName: string; frame: Size }) {
  const styles = useStyles();
  const fontSize = Math.max(16, Math.min(frame.width, frame.height) * 0.32);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Text
        weight="bold"
        color="accentText"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {getInitial(storeName)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: { overflow: 'hidden', borderRadius: radii.control, backgroundColor: colors.surface },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSurface,
  },
  badge: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    gap: spacing.xs,
  },
}));
