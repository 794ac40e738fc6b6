import type { ReadingRow } from './reading';

/** `rowIndex` is the index of `row` in the reading. */
export type ContentsEntry = {
  row: Extract<ReadingRow, { kind: 'title' | 'heading' | 'line' }>;
  rowIndex: number;
};

const MAX_VERSE_ENTRY_COUNT = 30;

/** Lists the prayers of a reading of several, or else the texts of a sequence, or else evenly spaced verses. */
export function listContents(rows: ReadingRow[]): ContentsEntry[] {
  const titles: ContentsEntry[] = [];
  const headings: ContentsEntry[] = [];
  const verses: ContentsEntry[] = [];
  rows.forEach((row, rowIndex) => {
    if (row.kind === 'title') {
      titles.push({ row, rowIndex });
    } else if (row.kind === 'heading') {
      headings.push({ row, rowIndex });
    } else if (row.kind === 'line' && row.verseNumber !== undefined) {
      verses.push({ row, rowIndex });
    }
  });
  if (titles.length > 1) {
    return titles;
  }
  const interval = Math.ceil(verses.length / MAX_VERSE_ENTRY_COUNT);
  return [
    ...titles,
    ...(headings.length > 0 ? headings : verses.filter((_, index) => index % interval === 0)),
  ];
}
