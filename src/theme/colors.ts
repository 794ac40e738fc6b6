const LIGHT_COLORS = {
  background: '#FDF8EC',
  surface: '#F6EEDB',
  surfaceRaised: '#FFFFFF',
  surfacePressed: '#EADFC6',
  text: '#241712',
  textSecondary: '#5C4A42',
  brand: '#5A1020',
  brandFill: '#741A2B',
  onBrandFill: '#FFF6E8',
  accent: '#735400',
  accentFill: '#FBD36B',
  onAccentFill: '#4A3500',
  accentSurface: '#FCEDBD',
  accentCard: '#FBD97F',
  onAccentCard: '#4A3500',
  nightCard: '#2C1229',
  heroPanel: '#00000038',
  personalEvent: '#1D5C63',
  positive: '#1E6238',
  negative: '#A3261B',
  backdrop: '#24171280',
  shadow: '#5A10201F',
  moonLit: '#FFF1C9',
  moonDark: '#3A2A33',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#140B0B',
  surface: '#1F1313',
  surfaceRaised: '#2A1A1A',
  surfacePressed: '#3B2625',
  text: '#F8EFE8',
  textSecondary: '#CDB8AE',
  brand: '#FFB4B6',
  brandFill: '#6A1F2D',
  onBrandFill: '#FFF0EA',
  accent: '#F0C95A',
  accentFill: '#F0C95A',
  onAccentFill: '#3A2A00',
  accentSurface: '#3A2A12',
  accentCard: '#4A3510',
  onAccentCard: '#FBE3A0',
  nightCard: '#2C1229',
  heroPanel: '#00000038',
  personalEvent: '#8AD3DA',
  positive: '#8FD6A4',
  negative: '#FF9C8A',
  backdrop: '#000000B3',
  shadow: '#00000066',
  moonLit: '#FFF1C9',
  moonDark: '#45333B',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };
