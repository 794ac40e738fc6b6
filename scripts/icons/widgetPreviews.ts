// The pictures that Android's widget picker shows before a widget is placed.
import sharp from 'sharp';
import { COLORS_BY_SCHEME } from '../../src/theme/colors';
import { drawLamp, drawRectangle, rasterizeDrawing } from './images';

const COLORS = COLORS_BY_SCHEME.light;
const CANVAS = { x: 0, y: 0, width: 310, height: 156 };
const PIXELS_PER_DP = 3;
const FONTS = {
  display: { fileName: 'Manrope-ExtraBold', description: 'Manrope ExtraBold 28' },
  title: { fileName: 'PlusJakartaSans-Bold', description: 'Plus Jakarta Sans Bold 15' },
  label: { fileName: 'PlusJakartaSans-Bold', description: 'Plus Jakarta Sans Bold 13' },
  detail: { fileName: 'PlusJakartaSans-Medium', description: 'Plus Jakarta Sans Medium 13' },
};

/** `y` is the top of the tallest glyph. */
type TextLine = { text: string; font: keyof typeof FONTS; color: string; x: number; y: number };

const TODAY_LINES: TextLine[] = [
  { text: 'Thu, 15 Aug', font: 'label', color: COLORS.textSecondary, x: 16, y: 28 },
  { text: 'Hormazd', font: 'display', color: COLORS.brand, x: 16, y: 49 },
  { text: 'Mah Farvardin', font: 'title', color: COLORS.text, x: 16, y: 82 },
  { text: '1394 YZ · Mumbai', font: 'detail', color: COLORS.textSecondary, x: 16, y: 101 },
  { text: 'Navroze', font: 'label', color: COLORS.accent, x: 16, y: 119 },
  { text: 'Havan', font: 'title', color: COLORS.accentFill, x: 218, y: 104 },
  { text: 'until 12:43 pm', font: 'detail', color: COLORS.onBrandFill, x: 197, y: 122 },
];

const EVENT_ROWS = [
  { dateText: 'Today', title: 'Freny', detailText: 'Roj birthday · turns 70' },
  { dateText: 'Tomorrow', title: 'Perin and Homi', detailText: '25th anniversary' },
  { dateText: 'Sat, 24 Aug', title: 'Cyrus', detailText: 'Navjote · 6:30 pm' },
];

async function renderTextLine({ text, font, color, x, y }: TextLine) {
  const input = await sharp({
    text: {
      text: `<span foreground="${color}">${text}</span>`,
      font: FONTS[font].description,
      fontfile: `src/assets/fonts/${FONTS[font].fileName}.ttf`,
      dpi: 72 * PIXELS_PER_DP,
      rgba: true,
    },
  })
    .png()
    .toBuffer();
  return { input, left: x * PIXELS_PER_DP, top: y * PIXELS_PER_DP };
}

async function renderPreview(elements: string[], lines: TextLine[]): Promise<Buffer> {
  const card = drawRectangle(CANVAS, 24, COLORS.background);
  return rasterizeDrawing({ ...CANVAS, elements: [card, ...elements] }, PIXELS_PER_DP)
    .composite(await Promise.all(lines.map(renderTextLine)))
    .toBuffer();
}

export function renderTodayPreview(): Promise<Buffer> {
  const gahPanel = drawRectangle({ x: 182, y: 12, width: 116, height: 132 }, 16, COLORS.brandFill);
  return renderPreview([gahPanel, drawLamp(200, 19, 80)], TODAY_LINES);
}

export function renderEventsPreview(): Promise<Buffer> {
  const rows = EVENT_ROWS.map((row, index) => ({ ...row, y: 8 + index * 48 }));
  const tiles = rows.map(({ y }) => drawRectangle({ x: 8, y, width: 294, height: 44 }, 16, COLORS.surface));
  const lines = rows.flatMap(({ dateText, title, detailText, y }): TextLine[] => [
    { text: dateText, font: 'label', color: COLORS.personalEvent, x: 20, y: y + 17 },
    { text: title, font: 'title', color: COLORS.text, x: 108, y: y + 8 },
    { text: detailText, font: 'detail', color: COLORS.textSecondary, x: 108, y: y + 26 },
  ]);
  return renderPreview(tiles, lines);
}
