import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../../components';
import { createStyles, sizes, spacing } from '../../libs/theme';

const PHOTO_SHARE_OF_HEIGHT = 0.34;
const FADE_DISTANCE = 48;

export function usePhotoHeight(): number {
  return Math.round(useWindowDimensions().height * PHOTO_SHARE_OF_HEIGHT);
}

type PhotoHeaderProps = {
  title?: string;
  scrollOffset?: SharedValue<number>;
  /** The trailing buttons. */
  children?: ReactNode;
};

/** Floats over the photo, and becomes an opaque bar with the title as the photo scrolls away. */
export function PhotoHeader({ title, scrollOffset, children }: PhotoHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const statusBarHeight = useSafeAreaInsets().top;
  const fadeEnd = usePhotoHeight() - statusBarHeight - sizes.header;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset?.get() ?? 0,
      [fadeEnd - FADE_DISTANCE, fadeEnd],
      [0, 1],
      'clamp',
    ),
  }));

  return (
    <View style={styles.header}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.bar, fadeStyle]} />
      <View style={[styles.statusBarScrim, { height: statusBarHeight }]} />
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          variant="overlay"
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
        />
        <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
          <Text variant="control" numberOfLines={1}>
            {title}
          </Text>
        </Animated.View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  // Keeps the clock and the battery legible on a photo of their own colour.
  statusBarScrim: { backgroundColor: colors.background, opacity: 0.4 },
  controls: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, paddingHorizontal: spacing.sm, pointerEvents: 'none' },
}));
