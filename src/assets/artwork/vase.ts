import type { Drawing } from './drawing';
import {
  buildCircle,
  buildRadialShape,
  buildRosette,
  HALF_LEAF,
  LEAF,
  PETAL,
  repeatShape,
  ROSE_FOLDS,
  transformShape,
  type Point,
} from './shapes';

type Sprig = { point: Point; degrees: number };

const LEAVES: Sprig[] = [
  { point: [46, 84], degrees: 62 },
  { point: [38, 76], degrees: 96 },
  { point: [40, 68], degrees: 128 },
  { point: [80, 68], degrees: -128 },
  { point: [82, 76], degrees: -96 },
  { point: [74, 84], degrees: -62 },
];

/** The pairs of buds along three spikes of tuberose. The first of each is its tip. */
const SPIKES: { points: Point[]; degrees: number }[] = [
  {
    points: [
      [60, 14],
      [60, 23],
      [60, 32],
      [60, 41],
    ],
    degrees: 180,
  },
  {
    points: [
      [31, 27],
      [35, 35],
      [39, 43],
      [43, 51],
    ],
    degrees: 154,
  },
  {
    points: [
      [89, 27],
      [85, 35],
      [81, 43],
      [77, 51],
    ],
    degrees: 206,
  },
];

const ROSE_POINTS: Point[] = [
  [60, 53],
  [43, 76],
  [77, 76],
];
const JASMINE_POINTS: Point[] = [
  [60, 84],
  [40, 58],
  [80, 58],
];

function buildLeaves(shape: string): string {
  return LEAVES.map(({ point, degrees }) =>
    repeatShape(transformShape(shape, { degrees, scale: 1.3 }), [point]),
  ).join('');
}

function buildSpikes(): string {
  const buildBud = (degrees: number) => transformShape(PETAL, { degrees, scale: 0.5 });
  return SPIKES.map(
    ({ points, degrees }) =>
      repeatShape(buildBud(degrees - 48) + buildBud(degrees + 48), points) +
      repeatShape(buildBud(degrees), points.slice(0, 1)),
  ).join('');
}

/** A silver vase of roses and tuberoses, as one stands for each of the departed at Muktad. */
export const VASE: Drawing = {
  width: 120,
  height: 160,
  layers: [
    { path: buildLeaves(LEAF) + repeatShape(buildCircle(20), [[60, 70]]), fill: 'leafShade' },
    {
      path: `${buildLeaves(HALF_LEAF)}M60 14V60M31 27L52 69M89 27L68 69`,
      fill: 'leaf',
      stroke: 'leaf',
      strokeWidth: 1.2,
    },
    {
      path: 'M44 88H76C72 93 68 97 68 103C68 110 83 112 83 125C83 136 72 142 65 145C64 150 70 152 76 155V158H44V155C50 152 56 150 55 145C48 142 37 136 37 125C37 112 52 110 52 103C52 97 48 93 44 88Z',
      fill: 'silver',
    },
    {
      path: 'M68 88H76C72 93 68 97 68 103C68 110 83 112 83 125C83 136 72 142 65 145C64 150 70 152 76 155V158H67C67 153 61 151 61 145C68 141 74 135 74 125C74 113 64 110 64 103C64 97 66 93 68 88Z',
      fill: 'silverShade',
    },
    {
      path: 'M52 103Q60 106 68 103M55 145Q60 147 65 145M38 121Q60 128 82 121',
      stroke: 'silverShade',
      strokeWidth: 1.5,
    },
    { path: 'M40 127Q60 134 80 127', stroke: 'silverShade', strokeWidth: 2.2, dotSpacing: 4.5 },
    {
      path:
        repeatShape(buildRosette(11.5, 7), ROSE_POINTS) +
        repeatShape(transformShape(ROSE_FOLDS, { scale: 1.35 }), ROSE_POINTS),
      fill: 'rose',
      stroke: 'roseShade',
      strokeWidth: 1.2,
    },
    { path: buildSpikes() + repeatShape(buildRadialShape(PETAL, 6, 0.42), JASMINE_POINTS), fill: 'cream' },
    { path: repeatShape(buildCircle(2.2), JASMINE_POINTS), fill: 'marigold' },
  ],
};
