import { omitNonspacingMarks } from './typography';

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 8, md: 24, lg: 32, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 220;

/** From this system text size, side-by-side layouts stack and Calendar opens on the week view. */
export const LARGE_FONT_SCALE = 1.3;

/** iOS offers text sizes above 350%, at which a footer alone would fill the screen. */
export const MAX_FONT_SCALE = 2;

/** "Hamaspathmaidyem" must fit a row, and "Aiwisruthrem" must fit beside a switch. */
const TITLE_SCALE_LIMITS = [
  { wordPattern: /\S{13}/, maxScale: 1.4 },
  { wordPattern: /\S{12}/, maxScale: 1.7 },
];

/** Returns the font scale up to which each word of a row's `title` fits a line. */
export function getMaxTitleScale(title: string): number {
  const text = omitNonspacingMarks(title);
  return TITLE_SCALE_LIMITS.find(({ wordPattern }) => wordPattern.test(text))?.maxScale ?? MAX_FONT_SCALE;
}
