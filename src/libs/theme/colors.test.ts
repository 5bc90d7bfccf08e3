import { type ColorName, darkColors, lightColors } from './colors';

const WCAG_AA_CONTRAST = 4.5;

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['text', 'surface'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'accentSurface'],
  ['accentText', 'background'],
  ['accentText', 'accentSurface'],
  ['inverseAccentText', 'text'],
  ['success', 'background'],
  ['success', 'successSurface'],
  ['danger', 'background'],
  ['danger', 'dangerSurface'],
  ['white', 'dropBadge'],
  ['charcoal', 'discountBadge'],
];

function getLuminance(hexColor: string) {
  const getChannel = (offset: number) => {
    const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(foreground: string, background: string) {
  const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST,
    );
  });
});
