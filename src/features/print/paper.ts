import type { City } from '../../types/city';

export const PAPERS = ['a4', 'letter'] as const;
export type Paper = (typeof PAPERS)[number];

export type PageFormat = { paper: Paper; orientation: 'portrait' | 'landscape' };

/** In points, of which an inch has 72. */
type Size = { widthPt: number; heightPt: number };

/** About 10 mm, which clears the unprintable edge of a home printer. */
export const PAGE_MARGIN_PT = 28;

const PORTRAIT_SIZES: Record<Paper, Size> = {
  a4: { widthPt: 595, heightPt: 842 },
  letter: { widthPt: 612, heightPt: 792 },
};

const LETTER_COUNTRIES = ['United States', 'Canada', 'Mexico', 'Philippines'];

export function getDefaultPaper(city: City): Paper {
  return LETTER_COUNTRIES.includes(city.country) ? 'letter' : 'a4';
}

export function getPageSize({ paper, orientation }: PageFormat): Size {
  const { widthPt, heightPt } = PORTRAIT_SIZES[paper];
  return orientation === 'portrait' ? { widthPt, heightPt } : { widthPt: heightPt, heightPt: widthPt };
}

/** Returns the size inside the margins. */
export function getContentSize(format: PageFormat): Size {
  const { widthPt, heightPt } = getPageSize(format);
  return { widthPt: widthPt - 2 * PAGE_MARGIN_PT, heightPt: heightPt - 2 * PAGE_MARGIN_PT };
}
