import type { TextStyle } from 'react-native';
import { human } from 'react-native-typography';

/** One family per weight: Android does not select a bundled font file by `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** Takes only the size and line height of `base`; its other values are tuned for system fonts. */
function createTextStyle(base: TextStyle, weight: FontWeight, letterSpacing = 0): TextStyle {
  const { fontSize, lineHeight } = base;
  return { fontSize, lineHeight, letterSpacing, fontFamily: fontFamilies[weight] };
}

export const typography = {
  display: createTextStyle(human.title1Object, 'bold', -0.6),
  title: createTextStyle(human.title3Object, 'semibold', -0.3),
  header: createTextStyle({ ...human.headlineObject, fontSize: 18 }, 'semibold', -0.2),
  control: createTextStyle(human.calloutObject, 'semibold'),
  callout: createTextStyle(human.calloutObject, 'regular'),
  body: createTextStyle(human.subheadObject, 'regular'),
  label: createTextStyle(human.footnoteObject, 'semibold'),
  metadata: createTextStyle(human.footnoteObject, 'regular'),
  caption: createTextStyle(human.caption1Object, 'regular'),
  badge: createTextStyle(human.caption1Object, 'bold'),
};

export type TextVariant = keyof typeof typography;
