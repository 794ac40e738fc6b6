import type { GahId } from '../../types/times';
import { findTextByTitle, getGahDedication, type Prayer, type PrayerText } from './prayerCatalog';

export type CountedPassage = { kind: 'counted'; title: string; repetitionCount: number; lines: string[] };

export type Passage =
  | { kind: 'heading'; text: PrayerText }
  | { kind: 'instruction'; instruction: string }
  | { kind: 'verse'; lines: string[] }
  | { kind: 'reference'; text: PrayerText; passages: Passage[] }
  | CountedPassage;

const COUNTED_PRAYER_PATTERN = /^(.+) \((\d+)\)$/;
const INSTRUCTION_PATTERN = /^\[(.+)\]$/;
const REFERENCE_PATTERN = /^Recite (.+?)(, without its Ashem Vohu)?$/;
const GAH_DEDICATION_REFERENCE = 'the dedication of the present Geh';

/** Replaces an instruction to recite another text with that text, so that the user need not open it. */
function expandInstruction(instruction: string, gahId: GahId | undefined): Passage {
  const [, reference, omission] = REFERENCE_PATTERN.exec(instruction) ?? [];
  const text =
    reference === GAH_DEDICATION_REFERENCE && gahId ? getGahDedication(gahId) : findTextByTitle(reference);
  if (!text) {
    return { kind: 'instruction', instruction };
  }
  const passages = parseBody(text.body, gahId).filter(({ kind }) => !omission || kind !== 'counted');
  return { kind: 'reference', text, passages };
}

function parseParagraph(paragraph: string, gahId: GahId | undefined): Passage {
  const [, instruction] = INSTRUCTION_PATTERN.exec(paragraph) ?? [];
  if (instruction) {
    return expandInstruction(instruction, gahId);
  }
  const [, title, count] = COUNTED_PRAYER_PATTERN.exec(paragraph) ?? [];
  const text = findTextByTitle(title);
  return text
    ? { kind: 'counted', title: text.title, repetitionCount: Number(count), lines: text.body.split('\n') }
    : { kind: 'verse', lines: paragraph.split('\n') };
}

function parseBody(body: string, gahId: GahId | undefined): Passage[] {
  return body.split('\n\n').map(paragraph => parseParagraph(paragraph, gahId));
}

/** Lists what the reader shows for `prayer` during `gahId`, which is undefined on a polar day. */
export function listPassages(prayer: Prayer, gahId: GahId | undefined): Passage[] {
  const isSequence = prayer.texts.length > 1;
  return prayer.texts.flatMap((text): Passage[] => {
    const passages = parseBody(text.body, gahId);
    return isSequence
      ? [{ kind: 'heading', text }, { kind: 'instruction', instruction: text.recitationNote }, ...passages]
      : passages;
  });
}
