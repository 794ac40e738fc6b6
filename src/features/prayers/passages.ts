import { ENGLISH_CATALOG } from '../../i18n/locales/en';
import type { MessageName } from '../../i18n/messageKey';
import type { GahId } from '../../types/times';
import { parseKey } from '../collections';
import { getGahDedication, getPrayerText, type Prayer, type PrayerText } from './prayerCatalog';

export type CountedPassage = { kind: 'counted'; text: PrayerText; repetitionCount: number; lines: string[] };

export type Passage =
  | { kind: 'heading' | 'recitationNote'; text: PrayerText }
  | { kind: 'instruction'; id: MessageName<'prayers.instructions'> }
  | { kind: 'verse'; lines: string[] }
  | { kind: 'reference'; text: PrayerText; passages: Passage[] }
  | CountedPassage;

const COUNTED_PRAYER_PATTERN = /^([\w-]+) \((\d+)\)$/;
const INSTRUCTION_PATTERN = /^\[(\w+)\]$/;
const REFERENCE_PATTERN = /^\[include ([\w-]+)(?: without ([\w-]+))?\]$/;

/** Includes `text` in place, so that the user need not open it. */
function buildReference(text: PrayerText, gahId: GahId | undefined, omittedTextId?: string): Passage {
  const passages = parseBody(text.body, gahId).filter(
    passage => passage.kind !== 'counted' || passage.text.id !== omittedTextId,
  );
  return { kind: 'reference', text, passages };
}

function parseParagraph(paragraph: string, gahId: GahId | undefined): Passage {
  const [, instructionId] = INSTRUCTION_PATTERN.exec(paragraph) ?? [];
  if (instructionId) {
    return instructionId === 'gahDedication' && gahId
      ? buildReference(getGahDedication(gahId), gahId)
      : { kind: 'instruction', id: parseKey(ENGLISH_CATALOG.prayers.instructions, instructionId) };
  }
  const [, referencedTextId, omittedTextId] = REFERENCE_PATTERN.exec(paragraph) ?? [];
  if (referencedTextId) {
    return buildReference(getPrayerText(referencedTextId), gahId, omittedTextId);
  }
  const [, countedTextId, count] = COUNTED_PRAYER_PATTERN.exec(paragraph) ?? [];
  if (countedTextId) {
    const text = getPrayerText(countedTextId);
    return { kind: 'counted', text, repetitionCount: Number(count), lines: text.body.split('\n') };
  }
  return { kind: 'verse', lines: paragraph.split('\n') };
}

function parseBody(body: string, gahId: GahId | undefined): Passage[] {
  return body.split('\n\n').map(paragraph => parseParagraph(paragraph, gahId));
}

/** Lists what the reader shows for `prayer` during `gahId`, which is undefined on a polar day. */
export function listPassages(prayer: Prayer, gahId: GahId | undefined): Passage[] {
  const isSequence = prayer.texts.length > 1;
  return prayer.texts.flatMap((text): Passage[] => {
    const passages = parseBody(text.body, gahId);
    return isSequence ? [{ kind: 'heading', text }, { kind: 'recitationNote', text }, ...passages] : passages;
  });
}
