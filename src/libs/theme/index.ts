export type { ColorName } from './colors';
export { durations, radii, shadows, sizes, spacing } from './metrics';
export { fontFamilies, type FontWeight, type TextVariant, typography } from './typography';
export { createStyles, type Theme, useTheme } from './useTheme';
