import { createContext, use } from 'react';
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
  const colorScheme = use(ColorSchemeContext);
  return { colorScheme, colors: COLORS_BY_SCHEME[colorScheme] };
}
