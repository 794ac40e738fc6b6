import type { Drawing } from './drawing';
import {
  buildCircle,
  buildRosette,
  HALF_LEAF,
  LEAF,
  repeatShape,
  ROSE_FOLDS,
  transformShape,
  type Point,
} from './shapes';

const WIDTH = 360;
const SWAG_WIDTH = 90;
const SWAG_CENTERS = [0, 90, 180, 270, 360];
const KNOT_CENTERS = [45, 135, 225, 315];
const TUBEROSE =
  'c1.5 3 1.5 5 5 8c-2 0.5 -3 0 -3.5 -0.5l-1.5 2.5l-1.5 -2.5c-0.5 0.5 -1.5 1 -3.5 0.5c3.5 -3 3.5 -5 5 -8z';

/** Lists the visible points at `offsets` from the centre of each swag, for swags that hang `depth` low. */
function listSwagPoints(offsets: number[], depth: number): Point[] {
  return SWAG_CENTERS.flatMap(center =>
    offsets.map((offset): Point => [center + offset, 2 + depth * (1 - ((2 * offset) / SWAG_WIDTH) ** 2)]),
  ).filter(([x]) => x >= 0 && x <= WIDTH);
}

function listKnotPoints(...heights: number[]): Point[] {
  return KNOT_CENTERS.flatMap(x => heights.map((y): Point => [x, y]));
}

function buildLeaves(shape: string): string {
  return [-24, -12, 0, 12, 24]
    .map(offset =>
      repeatShape(
        transformShape(shape, { degrees: -offset / 2, scale: 1 - Math.abs(offset) / 200 }),
        listSwagPoints([offset], 21),
      ),
    )
    .join('');
}

const ORANGE_POINTS = listSwagPoints([-37, -20, 0, 20, 37], 19);
const YELLOW_POINTS = listSwagPoints([-29, -10, 10, 29], 19);
const TASSEL_POINTS = listKnotPoints(49);
const MARIGOLD = buildRosette(5.4, 11);
const MARIGOLD_HEART = buildRosette(2.6, 7);

/** A garland of marigolds, roses, tuberoses and mango leaves, as it is hung over a door. */
export const TORAN: Drawing = {
  width: WIDTH,
  height: 58,
  layers: [
    { path: buildLeaves(LEAF), fill: 'leafShade' },
    { path: buildLeaves(HALF_LEAF), fill: 'leaf' },
    {
      path:
        repeatShape(
          buildCircle(1.9),
          listSwagPoints([-25, -20, -15, -10, -5, 0, 5, 10, 15, 20, 25], 15).map(([x, y]) => [x, y - 8]),
        ) + repeatShape(TUBEROSE, listKnotPoints(16, 24, 32)),
      fill: 'cream',
    },
    { path: repeatShape(MARIGOLD, [...ORANGE_POINTS, ...TASSEL_POINTS]), fill: 'marigold' },
    { path: repeatShape(MARIGOLD, YELLOW_POINTS), fill: 'gold' },
    { path: repeatShape(MARIGOLD_HEART, YELLOW_POINTS), fill: 'marigold' },
    { path: repeatShape(MARIGOLD_HEART, [...ORANGE_POINTS, ...TASSEL_POINTS]), fill: 'marigoldShade' },
    {
      path: repeatShape(buildRosette(8.5, 7), listKnotPoints(7)) + repeatShape(ROSE_FOLDS, listKnotPoints(7)),
      fill: 'rose',
      stroke: 'roseShade',
      strokeWidth: 1,
    },
  ],
};
