import type { HexColor, WidgetInfo } from 'react-native-android-widget';
import { COLORS_BY_SCHEME, type ColorName, type ColorScheme } from '../theme/colors';

export type WidgetLayout = {
  isMedium: boolean;
  /** Multiplies every length, so that the text is as large as the widget has room for. */
  scale: number;
  colors: Record<ColorName, HexColor>;
};

/** The dimensions, in dp, that the content of each size fills at a scale of 1. */
const BASE_SIZES = { small: { width: 168, height: 184 }, medium: { width: 310, height: 156 } };
const MIN_MEDIUM_ASPECT_RATIO = 1.2;

export function buildWidgetLayout({ width, height }: WidgetInfo, colorScheme: ColorScheme): WidgetLayout {
  const isMedium = width >= height * MIN_MEDIUM_ASPECT_RATIO;
  const baseSize = isMedium ? BASE_SIZES.medium : BASE_SIZES.small;
  return {
    isMedium,
    scale: Math.min(width / baseSize.width, height / baseSize.height),
    colors: COLORS_BY_SCHEME[colorScheme] as WidgetLayout['colors'],
  };
}
