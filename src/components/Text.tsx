import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
  useTheme,
} from '../libs/theme';

/** WCAG asks for 200%; beyond that, two-column layouts no longer fit a word per line. */
export const MAX_FONT_SCALE = 2;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
