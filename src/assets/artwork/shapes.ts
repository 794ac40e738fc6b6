// A shape is SVG path data with relative commands only, so that it can start at any point.

export type Point = readonly [x: number, y: number];

type Transform = { degrees?: number; scale?: number; isMirrored?: boolean };

/** These three point downwards from their stalk. */
export const LEAF = 'c7 5 6 15 0 26c-6 -11 -7 -21 0 -26z';
export const HALF_LEAF = 'c7 5 6 15 0 26z';
export const PETAL = 'c7 7 8 16 0 22c-8 -6 -7 -15 0 -22z';

const COORDINATE_PAIR_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Returns path data with a copy of `shape` at each of `points`. */
export function repeatShape(shape: string, points: readonly Point[]): string {
  return points.map(([x, y]) => `M${formatPoint(x, y)}${shape}`).join('');
}

/** Rotates clockwise, scales and then mirrors a `shape` that has no arc command. */
export function transformShape(shape: string, { degrees = 0, scale = 1, isMirrored }: Transform): string {
  const cosine = scale * Math.cos((degrees * Math.PI) / 180);
  const sine = scale * Math.sin((degrees * Math.PI) / 180);
  return shape.replace(COORDINATE_PAIR_PATTERN, (_, x, y) =>
    formatPoint((x * cosine - y * sine) * (isMirrored ? -1 : 1), x * sine + y * cosine),
  );
}

/** Joins `copyCount` copies of `shape`, rotated through a full turn. */
export function buildRadialShape(shape: string, copyCount: number, scale: number): string {
  return Array.from({ length: copyCount }, (_, index) =>
    transformShape(shape, { degrees: (360 * index) / copyCount, scale }),
  ).join('');
}

export function buildCircle(radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** Builds a disc whose edge has `petalCount` scallops beyond `radius`. */
export function buildRosette(radius: number, petalCount: number): string {
  const radians = (2 * Math.PI) / petalCount;
  const scallopRadius = 1.1 * radius * Math.sin(radians / 2);
  const scallops = Array.from({ length: petalCount }, (_, index) => {
    const deltaX = radius * (Math.sin((index + 1) * radians) - Math.sin(index * radians));
    const deltaY = radius * (Math.cos(index * radians) - Math.cos((index + 1) * radians));
    return `a${formatPoint(scallopRadius, scallopRadius)} 0 0 1 ${formatPoint(deltaX, deltaY)}`;
  });
  return `m0 ${-radius}${scallops.join('')}z`;
}

/** The folds of a rose of radius 10, to be stroked. */
export const ROSE_FOLDS =
  'm0.5 0.5c-2 0.5 -2.5 -2.5 0 -3c4 -0.5 5 5 0.5 6.5c-6 1.5 -8.5 -6 -3.5 -9.5m3.5 -1c5 0 8 5 5.5 9.5m-2 3c-3 3 -9 2 -11.5 -2.5';
