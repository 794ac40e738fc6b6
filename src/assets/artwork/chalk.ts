import type { Drawing } from './drawing';
import { buildCircle, buildRadialShape, repeatShape, transformShape, type Point } from './shapes';

const WIDTH = 280;
const HEIGHT = 52;
const CENTER: Point[] = [[WIDTH / 2, HEIGHT / 2]];

const CHALK_PETAL = 'c1 8 14 17 0 24c-14 -7 -1 -16 0 -24z';

/** The parts of a fish start at its mouth. */
const FISH_BODY = 'c10 -16 36 -17 54 0c-18 17 -44 16 -54 0z';
const FISH_FINS = [
  'm52 0c5 -8 11 -12 18 -13c-4 8 -4 18 0 26c-7 -1 -13 -5 -18 -13z',
  'm22 -12c4 -6 10 -8 17 -8c-2 4 -2 7 -1 10',
  'm22 12c4 6 10 8 17 8c-2 -4 -2 -7 -1 -10',
];
const FISH_SCALES = ['m16 -8q5 8 0 16', 'm25 -8q5 8 0 16', 'm34 -7q4 7 0 14'];
const FISH_OFFSET = 31;

/** Returns the two points that are `offset` to each side of the centre. */
function listSidePoints(offset: number): [Point, Point] {
  return [
    [WIDTH / 2 - offset, HEIGHT / 2],
    [WIDTH / 2 + offset, HEIGHT / 2],
  ];
}

function buildFishPair(shapes: string[]): string {
  const [left, right] = listSidePoints(FISH_OFFSET);
  return shapes
    .map(
      shape => repeatShape(transformShape(shape, { isMirrored: true }), [left]) + repeatShape(shape, [right]),
    )
    .join('');
}

const DOTTED_OUTLINE = { stroke: 'cream', strokeWidth: 1.9, dotSpacing: 3.2 } as const;

/** Two fish and a flower, as they are stamped in chalk at a threshold. */
export const CHALK_BORDER: Drawing = {
  width: WIDTH,
  height: HEIGHT,
  layers: [
    { path: buildFishPair(FISH_FINS), fill: 'leafShade', ...DOTTED_OUTLINE },
    { path: buildFishPair([FISH_BODY]), fill: 'marigoldShade', ...DOTTED_OUTLINE },
    { path: repeatShape(buildRadialShape(CHALK_PETAL, 8, 1), CENTER), fill: 'roseShade', ...DOTTED_OUTLINE },
    {
      path: buildFishPair(FISH_SCALES) + repeatShape(buildCircle(7.7), listSidePoints(116)),
      ...DOTTED_OUTLINE,
    },
    {
      path:
        repeatShape(buildCircle(6), CENTER) +
        repeatShape(buildCircle(3.5), listSidePoints(116)) +
        repeatShape(buildCircle(2), [...listSidePoints(FISH_OFFSET + 10), ...listSidePoints(134)]),
      fill: 'gold',
    },
  ],
};
