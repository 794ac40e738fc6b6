import { getGahName } from '../calendar/parsiNames';
import {
  buildLineRows,
  listPassageRows,
  type Conditional,
  type LineRow,
  type PassageRow,
  type ReadingContext,
} from './passageRows';
import { describePrayer, getPrayer, isSaidInGah, loadPassages, type Prayer } from './prayerCatalog';
import type { Suggestion } from './prayerGroups';

type RowContent = Conditional &
  (
    | PassageRow
    /** `caption` is the position of the prayer in a reading of several. */
    | { kind: 'title'; text: string; caption?: string; isCompact: boolean }
    /** The title of one text of a sequence. */
    | { kind: 'heading'; text: string }
    | { kind: 'notice'; text: string }
    | { kind: 'fromBook'; prayerId: string }
    | { kind: 'suggestion'; suggestion: Suggestion }
    | { kind: 'end' }
  );

/** `key` stays the same when other prayers are added or left out, and in every `ReadingContext`. */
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
    const text = t('prayers.reading.otherGah', { gah: getGahName(gahId, t) });
    rows.push({ kind: 'notice', text, conditionId: 'otherGah' });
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

/**
 * Numbers the unconditional rows. The key of a conditional row extends that of the unconditional row before it.
 * The rows are new objects, so they are modified instead of copied.
 */
function assignKeys(rows: RowContent[], keyPrefix: string): ReadingRow[] {
  const rowCountByGroupKey = new Map<string, number>();
  let unconditionalIndex = -1;
  return rows.map(row => {
    if (row.conditionId === undefined) {
      unconditionalIndex += 1;
      return Object.assign(row, { key: `${keyPrefix}:${unconditionalIndex}` });
    }
    const groupKey = `${keyPrefix}:${unconditionalIndex}/${row.conditionId}`;
    const indexInGroup = rowCountByGroupKey.get(groupKey) ?? 0;
    rowCountByGroupKey.set(groupKey, indexInGroup + 1);
    return Object.assign(row, { key: `${groupKey}:${indexInGroup}` });
  });
}

/** Returns the index of the row with `rowKey`, or else of the unconditional row that came before it, or else 0. */
export function findRowIndex(rows: ReadingRow[], rowKey: string | undefined): number {
  const index = rows.findIndex(({ key }) => key === rowKey);
  if (index >= 0) {
    return index;
  }
  const unconditionalKey = rowKey?.split('/')[0];
  return Math.max(
    0,
    rows.findIndex(({ key }) => key === unconditionalKey),
  );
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
    const keyedRows = assignKeys(rows, `${prayer.id}:${earlierCount}`);
    return prayer.id === 'doa-tandorosti'
      ? [...listSuggestionRows(suggestions, prayers), ...keyedRows]
      : keyedRows;
  });
  return [...prayerRows, { kind: 'end', key: 'end' }];
}
