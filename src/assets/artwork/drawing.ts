export type DrawingColorName =
  | 'cream'
  | 'glow'
  | 'gold'
  | 'leaf'
  | 'leafShade'
  | 'marigold'
  | 'marigoldShade'
  | 'rose'
  | 'roseShade'
  | 'silver'
  | 'silverShade';

/** Every shape of one style, merged into one SVG path, because each path is a native node. */
type Layer = {
  path: string;
  fill?: DrawingColorName;
  stroke?: DrawingColorName;
  strokeWidth?: number;
  /** Draws the stroke as dots whose centres are this far apart. */
  dotSpacing?: number;
};

/** A picture for a deep background. `layers` run from back to front. */
export type Drawing = { width: number; height: number; layers: Layer[] };
