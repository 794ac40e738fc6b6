import { getGahName } from '../calendar/parsiNames';
import {
  buildLineRows,
  listPassageRows,
  type LineRow,
  type PassageRow,
  type ReadingContext,
} from './passageRows';
import { describePrayer, getPrayer, isSaidInGah, loadPassages, type Prayer } from './prayerCatalog';
import type { Suggestion } from './prayerGroups';

type RowContent =
  | PassageRow
  /** `caption` is the position of the prayer in a reading of several. */
  | { kind: 'title'; text: string; caption?: string; isCompact: boolean }
  /** The title of one text of a sequence. */
  | { kind: 'heading'; text: string }
  | { kind: 'notice'; text: string }
  | { kind: 'fromBook'; prayerId: string }
  | { kind: 'suggestion'; suggestion: Suggestion }
  | { kind: 'end' };

/** `key` stays the same when other prayers are added to the reading or left out. */
export type ReadingRow = RowContent & { key: string };

/** A line, or a part of a longer line that ends at a space. Short rows keep a pasted text virtualized. */
const OWN_LINE_PATTERN = /\S.{0,159}(?=\s|$)|\S+/g;

function listOwnTextRows(ownText: string): RowContent[] {
  return ownText.split(/\n\s*\n/).flatMap(paragraph => {
    const lines = paragraph.match(OWN_LINE_PATTERN) ?? [];
    return buildLineRows(lines.map(line => ({ text: line.trimEnd(), source: 'user' })));
  });
}

function listTextRows(prayer: Prayer, context: ReadingContext): RowContent[] {
  switch (prayer.kind) {
    case 'text':
      return listPassageRows(prayer.loadPassages(), context);
    case 'repeated':
      return listPassageRows(loadPassages(prayer.textId), context);
    case 'sequence':
      return prayer.textIds
        .map(getPrayer)
        .flatMap((text): RowContent[] => [
          { kind: 'heading', text: describePrayer(text, context.t).title },
          ...listBodyRows(text, context),
        ]);
    case 'omitted':
      return [{ kind: 'fromBook', prayerId: prayer.id }];
    case 'own':
      return listOwnTextRows(prayer.text);
  }
}

function listBodyRows(prayer: Prayer, context: ReadingContext): RowContent[] {
  const { gahId, t } = context;
  const { recitationNote } = describePrayer(prayer, t);
  const rows: RowContent[] = [];
  if (gahId && !isSaidInGah(prayer, gahId)) {
    rows.push({ kind: 'notice', text: t('prayers.reading.otherGah', { gah: getGahName(gahId, t) }) });
  }
  if (recitationNote) {
    rows.push({ kind: 'instruction', text: recitationNote });
  }
  return rows.concat(listTextRows(prayer, context));
}

/** Sets `verseNumber` on the first line of each verse but the counted prayers, unless there is only one. */
function numberVerses(rows: RowContent[]): void {
  const firstLines = rows.filter(
    (row): row is LineRow => row.kind === 'line' && row.isFirst && row.tone !== 'counted',
  );
  if (firstLines.length > 1) {
    firstLines.forEach((line, index) => (line.verseNumber = index + 1));
  }
}

/** Lists a row for each of `suggestions` that is not among `prayers`. */
function listSuggestionRows(suggestions: Suggestion[], prayers: Prayer[]): ReadingRow[] {
  const includedIds = prayers.map(prayer => (prayer.kind === 'own' ? prayer.replacedPrayerId : prayer.id));
  return suggestions
    .filter(({ prayer }) => !includedIds.includes(prayer.id))
    .map(suggestion => ({ kind: 'suggestion', suggestion, key: `suggestion:${suggestion.prayer.id}` }));
}

/**
 * Lists the rows that the reader shows for `prayers`, as one continuous reading. `suggestions` are offered
 * where added prayers are recited: before the Tandorosti.
 */
export function buildReading(
  prayers: Prayer[],
  context: ReadingContext,
  suggestions: Suggestion[] = [],
): ReadingRow[] {
  const { t } = context;
  const total = prayers.length;
  const prayerRows = prayers.flatMap((prayer, prayerIndex): ReadingRow[] => {
    const title: RowContent = {
      kind: 'title',
      text: describePrayer(prayer, t).title,
      caption: total > 1 ? t('prayers.reading.step', { number: prayerIndex + 1, total }) : undefined,
      // A repeated text leaves more room above its counter.
      isCompact: prayer.kind === 'repeated',
    };
    const rows = [title, ...listBodyRows(prayer, context)];
    numberVerses(rows);
    const earlierCount = prayers.slice(0, prayerIndex).filter(({ id }) => id === prayer.id).length;
    // The rows are new objects, so they are modified instead of copied.
    const keyedRows = rows.map((row, rowIndex) =>
      Object.assign(row, { key: `${prayer.id}:${earlierCount}:${rowIndex}` }),
    );
    return prayer.id === 'doa-tandorosti'
      ? [...listSuggestionRows(suggestions, prayers), ...keyedRows]
      : keyedRows;
  });
  return [...prayerRows, { kind: 'end', key: 'end' }];
}
