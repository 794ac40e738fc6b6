import { MAX_PRAYER_TEXT_LENGTH } from '../../src/features/prayers/ownPrayerLimits';
import type { ReadingContext } from '../../src/features/prayers/passageRows';
import { listPrayers, type Prayer } from '../../src/features/prayers/prayerCatalog';
import type { Suggestion } from '../../src/features/prayers/prayerGroups';
import { buildReading } from '../../src/features/prayers/reading';
import { RECITED_GAH_NAMES, RECITED_MAH_NAMES, RECITED_ROJ_NAMES } from '../../src/data/prayers/slotNames';
import type { OwnPrayer } from '../../src/types/prayer';
import { ENGLISH } from './translators';

/** Builds the reading of `prayers`, by default in Havan on Roj Hormazd of Mah Farvardin. */
export function listRows(
  prayers: Prayer[],
  context: Partial<ReadingContext> = {},
  suggestions?: Suggestion[],
) {
  const defaultContext: ReadingContext = {
    day: { kind: 'roj', rojIndex: 1, mahIndex: 1 },
    gahId: 'havan',
    livingNames: [],
    t: ENGLISH,
  };
  return buildReading(prayers, { ...defaultContext, ...context }, suggestions);
}

export function listLines(prayers: Prayer[], context?: Partial<ReadingContext>): string[] {
  return listRows(prayers, context).flatMap(row => (row.kind === 'line' ? row.text : []));
}

/** Lists each distinct recited word of the book, with its punctuation. */
export function listVocabulary(): string[] {
  const lines = [
    ...listLines(listPrayers(), { gahId: null }),
    ...RECITED_ROJ_NAMES,
    ...RECITED_MAH_NAMES,
    ...Object.values(RECITED_GAH_NAMES),
  ];
  return [...new Set(lines.flatMap(line => line.split(' ')))];
}

export function buildOwnPrayer(fields: Partial<OwnPrayer> = {}): OwnPrayer {
  return {
    id: 'own-1',
    title: 'Mamaiji’s prayer',
    text: 'First line\nSecond line',
    occasionId: null,
    replacedPrayerId: null,
    ...fields,
  };
}

export function buildLongestOwnPrayers(prayerCount: number, letter: string): OwnPrayer[] {
  const text = letter.repeat(MAX_PRAYER_TEXT_LENGTH);
  return Array.from({ length: prayerCount }, (_, index) => buildOwnPrayer({ id: letter + index, text }));
}
