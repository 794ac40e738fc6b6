export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 8, md: 24, lg: 32, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 220;

/** From this system text size, side-by-side layouts stack and Calendar opens on the week view. */
export const LARGE_FONT_SCALE = 1.3;

/** iOS offers text sizes above 350%, at which a footer alone would fill the screen. */
export const MAX_FONT_SCALE = 2;

const LONG_WORD_PATTERN = /\S{13}/;

/** Returns the font scale up to which each word of a row's `title`, such as "Hamaspathmaidyem", fits a line. */
export function getMaxTitleScale(title: string): number {
  return LONG_WORD_PATTERN.test(title) ? 1.4 : MAX_FONT_SCALE;
}
