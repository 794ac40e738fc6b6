import { LAMP_PATHS } from '../lampArtwork';
import type { Drawing } from './drawing';
import { buildCircle, repeatShape } from './shapes';

/** The lamp of the app icon in flat colours. */
export const LAMP: Drawing = {
  width: 200,
  height: 200,
  layers: [
    { path: repeatShape(buildCircle(68), [[100, 70]]), fill: 'glow' },
    { path: repeatShape(buildCircle(48), [[100, 70]]) + LAMP_PATHS.glass, fill: 'glow' },
    { path: LAMP_PATHS.oil, fill: 'marigold' },
    { path: `${LAMP_PATHS.stand}${LAMP_PATHS.flame}M63 130a37 6 0 1 1 74 0a37 6 0 1 1-74 0z`, fill: 'gold' },
    { path: LAMP_PATHS.innerFlame, fill: 'cream' },
    { path: LAMP_PATHS.wick, stroke: 'marigoldShade', strokeWidth: 3.5 },
    { path: LAMP_PATHS.rim + LAMP_PATHS.reflection, stroke: 'cream', strokeWidth: 3 },
  ],
};
