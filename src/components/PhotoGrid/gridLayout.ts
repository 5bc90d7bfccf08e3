import { StyleSheet } from 'react-native';
import { spacing } from '../../libs/theme';

export const COLUMN_COUNT = 2;

// FlashList has no column gap, so each cell carries half of the gutter on either side.
const HALF_GUTTER = spacing.md / 2;

export const gridStyles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - HALF_GUTTER },
  cell: { gap: spacing.sm, paddingHorizontal: HALF_GUTTER, paddingBottom: spacing.lg },
  photo: { width: '100%', height: 'auto', aspectRatio: 173 / 190 },
});
