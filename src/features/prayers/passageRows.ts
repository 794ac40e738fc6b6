import { RECITED_GAH_NAMES, RECITED_MAH_NAMES, RECITED_ROJ_NAMES } from '../../data/prayers/slotNames';
import type { Translator } from '../../i18n/translator';
import type { ParsiDay } from '../../types/calendar';
import type { GahVariant, Passage, SlotLine, Verse } from '../../types/prayer';
import type { GahId } from '../../types/times';
import { getGahName } from '../calendar/parsiNames';
import { formatList } from '../text';
import { describePrayer, getPrayer, isCountedText, loadPassages } from './prayerCatalog';

/** `gahId` is null on a polar day. `livingNames` have their titles. */
export type ReadingContext = { day: ParsiDay; gahId: GahId | null; livingNames: string[]; t: Translator };

/** One line of a verse. */
export type LineRow = {
  kind: 'line';
  text: string;
  /** Text from the `user` is shown as it was entered, in every script. */
  source: 'book' | 'user';
  /** Whether the line has a filled slot. */
  isHighlighted?: boolean;
  tone?: 'undertone' | 'counted';
  isFirst: boolean;
  isLast: boolean;
  /** Shown above the first line. */
  caption?: string;
  verseNumber?: number;
};

/** Only a row that is absent in some `ReadingContext` has a `conditionId`, which names when it is present. */
export type Conditional = { conditionId?: string };

export type PassageRow = Conditional &
  (LineRow | { kind: 'caption' | 'instruction'; text: string } | { kind: 'namesLink'; hasNames: boolean });

type LineContent = Pick<LineRow, 'text' | 'source' | 'isHighlighted'>;

const EMPTY_SLOT_TEXT = '…';

export function buildLineRows(lines: LineContent[]): LineRow[] {
  return lines.map(({ text, source, isHighlighted }, index) => ({
    kind: 'line',
    text,
    source,
    isHighlighted,
    isFirst: index === 0,
    isLast: index === lines.length - 1,
  }));
}

function applyTone(rows: PassageRow[], tone: LineRow['tone'], caption: string): PassageRow[] {
  return rows.map(row =>
    row.kind === 'line' ? { ...row, tone, caption: row.isFirst ? caption : undefined } : row,
  );
}

/** A row that already has a `conditionId` keeps it. */
function markConditional(rows: PassageRow[], conditionId: string): PassageRow[] {
  return rows.map(row => ({ conditionId, ...row }));
}

function findSlotValue({ slot }: SlotLine, { day, gahId }: ReadingContext): string | undefined {
  if (slot === 'gah') {
    return gahId ? RECITED_GAH_NAMES[gahId] : undefined;
  }
  if (day.kind === 'gatha') {
    return undefined;
  }
  return slot === 'roj' ? RECITED_ROJ_NAMES[day.rojIndex - 1] : RECITED_MAH_NAMES[day.mahIndex - 1];
}

function fillLine(line: string | SlotLine, context: ReadingContext): LineContent {
  if (typeof line === 'string') {
    return { text: line, source: 'book' };
  }
  const value = findSlotValue(line, context) ?? EMPTY_SLOT_TEXT;
  return { text: line.prefix + value + line.suffix, source: 'book', isHighlighted: true };
}

/** Explains the slots that have no value: the Roj and the Mah on a Gatha day, and the Gah on a polar day. */
function listEmptySlotRows({ day, gahId, t }: ReadingContext): PassageRow[] {
  const texts = [
    day.kind === 'gatha' && t('prayers.reading.gathaDaySlots'),
    gahId === null && t('prayers.reading.gahSlot'),
  ];
  return texts.flatMap(text => (text ? { kind: 'instruction', text, conditionId: 'emptySlot' } : []));
}

function listVerseRows({ lines, isUndertone }: Verse, context: ReadingContext): PassageRow[] {
  const lineRows = buildLineRows(lines.map(line => fillLine(line, context)));
  const rows = isUndertone
    ? applyTone(lineRows, 'undertone', context.t('prayers.reading.undertone'))
    : lineRows;
  return lines.some(line => typeof line !== 'string') ? [...listEmptySlotRows(context), ...rows] : rows;
}

function listReferenceRows(textId: string, count: number, context: ReadingContext): PassageRow[] {
  const { t } = context;
  const { title } = describePrayer(getPrayer(textId), t);
  const countedTitle = t('prayers.reading.countedTitle', { title, count });
  const rows = listPassageRows(loadPassages(textId), context);
  return isCountedText(textId)
    ? applyTone(rows, 'counted', countedTitle)
    : [{ kind: 'caption', text: count > 1 ? countedTitle : title }, ...rows];
}

function listRowsOfVariant({ gahIds, passages }: GahVariant, context: ReadingContext): PassageRow[] {
  return markConditional(listPassageRows(passages, context), gahIds.join());
}

/** Lists the variant for the Gah of `context`. Without one, lists every variant under its Gahs, as a book does. */
function listVariantRows(variants: GahVariant[], context: ReadingContext): PassageRow[] {
  const { gahId, t } = context;
  const currentVariant = variants.find(({ gahIds }) => gahId !== null && gahIds.includes(gahId));
  if (currentVariant) {
    return listRowsOfVariant(currentVariant, context);
  }
  return [
    ...variants.flatMap((variant): PassageRow[] => {
      const { gahIds } = variant;
      const gahs = formatList(
        gahIds.map(id => getGahName(id, t)),
        t,
      );
      return [
        { kind: 'instruction', text: t('prayers.reading.variant', { gahs, count: gahIds.length }) },
        ...listRowsOfVariant(variant, context),
      ];
    }),
    { kind: 'instruction', text: t('prayers.reading.afterVariants') },
  ];
}

function listNameRows({ livingNames, t }: ReadingContext): PassageRow[] {
  const hasNames = livingNames.length > 0;
  // The names continue the verse before them, so none of them is a first line.
  const rows = livingNames.map((name): PassageRow => ({
    kind: 'line',
    text: `${name},`,
    source: 'user',
    isHighlighted: true,
    isFirst: false,
    isLast: false,
  }));
  const instruction: PassageRow = { kind: 'instruction', text: t('prayers.names.instruction') };
  return [...(hasNames ? rows : [instruction]), { kind: 'namesLink', hasNames }];
}

/** Writes out `passages`: every reference and repetition, the variant of the Gah, and the value of each slot. */
export function listPassageRows(passages: Passage[], context: ReadingContext): PassageRow[] {
  const { t } = context;
  return passages.flatMap((passage): PassageRow[] => {
    switch (passage.kind) {
      case 'verse':
        return listVerseRows(passage, context);
      case 'instruction':
        return [{ kind: 'instruction', text: t(`prayers.instructions.${passage.id}`) }];
      case 'reference':
        return listReferenceRows(passage.textId, passage.count, context);
      case 'repetition':
        return Array.from({ length: passage.count }, (_, index): PassageRow[] => [
          {
            kind: 'caption',
            text: t('prayers.reading.repetition', { count: index + 1, ordinal: true, total: passage.count }),
          },
          ...listPassageRows(passage.passages, context),
        ]).flat();
      case 'gahVariants':
        return markConditional(listVariantRows(passage.variants, context), 'allVariants');
      case 'names':
        return markConditional(listNameRows(context), 'names');
    }
  });
}
