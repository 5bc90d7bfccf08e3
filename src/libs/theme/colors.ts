/** Photos, the logo and the switch thumb look the same in both themes, as does what sits on them. */
const fixedColors = {
  brand: '#E4760F',
  white: '#FFFFFF',
  charcoal: '#2A2A2A',
  dropBadge: '#157F3D',
  discountBadge: '#FF9500',
};

export const lightColors = {
  ...fixedColors,
  background: '#FFFFFF',
  surface: '#F5F5F4',
  text: '#2A2A2A',
  textSecondary: '#6B6B70',
  border: '#EAEAE8',
  track: '#D9D9D7',
  accent: '#E4760F',
  accentText: '#A84E00',
  accentSurface: '#FFF1E3',
  inverseAccentText: '#FFB04D',
  success: '#157F3D',
  successSurface: '#E6F6EC',
  danger: '#C62828',
  dangerSurface: '#FDECEC',
  backdrop: 'rgba(0, 0, 0, 0.4)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#1B1B1C',
  surface: '#2A2A2A',
  text: '#F4F4F4',
  textSecondary: '#A6A6AC',
  border: '#353537',
  track: '#48484B',
  accent: '#FF9500',
  accentText: '#FFB04D',
  accentSurface: '#3A2810',
  inverseAccentText: '#A84E00',
  success: '#5BD68A',
  successSurface: '#16301F',
  danger: '#FF8A80',
  dangerSurface: '#3B1D1B',
  backdrop: 'rgba(0, 0, 0, 0.68)',
};
