import type { DrawingColorName } from '../assets/artwork/drawing';

/** The same in both colour schemes, since artwork is always on a deep background. */
export const DRAWING_COLORS: Record<DrawingColorName, string> = {
  cream: '#FFF6E8',
  glow: '#FFC65C1F',
  gold: '#FBD36B',
  leaf: '#7DB561',
  leafShade: '#3F8650',
  marigold: '#F59A2C',
  marigoldShade: '#D2661A',
  rose: '#F7A3AB',
  roseShade: '#CF4A68',
  silver: '#EDE8E6',
  silverShade: '#B4A9AE',
};
