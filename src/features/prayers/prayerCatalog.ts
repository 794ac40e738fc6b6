import { GAH_NAMES } from '../../data/names';
import { YATHA_AHU_VAIRYO_COUNTS, type PrayerCount } from '../../data/prayerCounts';
import PRAYER_TEXTS from '../../data/prayers.json';
import type { Translator } from '../../i18n/translator';
import type { NamedDay } from '../../types/calendar';
import { GAH_IDS, type GahId } from '../../types/times';
import { formatNamedDay, getDayNameRecord, getGahName } from '../calendar/parsiNames';

/** An entry of prayers.json. */
export type PrayerText = {
  id: string;
  title: string;
  subtitle: string;
  occasion: string;
  rojIndexes: number[];
  searchAliases: string[];
  recitationNote: string;
  /** Paragraphs, separated by an empty line: lines to recite, an `[Instruction]` or `Ashem Vohu (3)`. */
  body: string;
  meaning: string;
};

/** What the reader opens: one text, a sequence of texts, or one text that is repeated. */
export type Prayer = Omit<PrayerText, 'body'> & { texts: PrayerText[]; repetitionCount?: number };

function getPrayerText(textId: string): PrayerText {
  const text = PRAYER_TEXTS.find(({ id }) => id === textId);
  if (!text) {
    throw new RangeError(`textId (${textId}) must be an id in prayers.json`);
  }
  return text;
}

function getRojInvocationId(rojIndex: number): string {
  return `siroza-${String(rojIndex).padStart(2, '0')}`;
}

/** Second Havan repeats the dedication of Havan. */
function getGahDedicationId(gahId: GahId): string {
  return `gah-${gahId === 'secondHavan' ? 'havan' : gahId}`;
}

/** Returns the Roj whose invocation `prayer` is. */
function findInvokedRoj(prayer: Pick<Prayer, 'id' | 'rojIndexes'>): NamedDay | undefined {
  const rojIndex = prayer.rojIndexes.find(index => getRojInvocationId(index) === prayer.id);
  return rojIndex === undefined ? undefined : { kind: 'roj', rojIndex };
}

/** Returns the Gah whose dedication `prayer` is. */
function findDedicatedGahId(prayer: Pick<Prayer, 'id'>): GahId | undefined {
  return GAH_IDS.find(gahId => getGahDedicationId(gahId) === prayer.id);
}

/** Lists the other spellings of the Roj or Gah name in the title of `text`. */
function listNameAliases(text: PrayerText): string[] {
  const roj = findInvokedRoj(text);
  const gahId = findDedicatedGahId(text);
  const name = roj ? getDayNameRecord(roj) : gahId && GAH_NAMES[gahId];
  return name ? [name.gujarati, ...name.searchAliases] : [];
}

/** Returns "once" or "3 times". */
function formatRepetitions(repetitionCount: number): string {
  return repetitionCount === 1 ? 'once' : `${repetitionCount} times`;
}

function buildSinglePrayer(text: PrayerText): Prayer {
  return { ...text, searchAliases: [...text.searchAliases, ...listNameAliases(text)], texts: [text] };
}

function buildKustiSequence(): Prayer {
  return {
    id: 'kusti',
    title: 'Kusti prayers',
    subtitle: 'All three, in order',
    occasion: 'Tying the kusti',
    rojIndexes: [],
    searchAliases: ['Kushti', 'Kasti', 'Padyab', 'Sudreh'],
    recitationNote: 'Wash your hands and face. Stand facing the sun or, after dark, a light.',
    texts: ['kem-na-mazda', 'nirang-kusti', 'jasa-me-avanghe-mazda'].map(getPrayerText),
    meaning:
      'Retying the kusti renews the promise of the Navjote. The worshipper asks for protection, rejects evil, repents of wrongdoing and declares the faith.',
  };
}

function buildRepeatedPrayer({ repetitionCount, purpose, occasion }: PrayerCount): Prayer {
  const prayer = buildSinglePrayer(getPrayerText('yatha-ahu-vairyo'));
  const instruction = `Recite ${formatRepetitions(repetitionCount)}`;
  return {
    ...prayer,
    id: `${prayer.id}-${repetitionCount}`,
    title: `${prayer.title} ${purpose}`,
    subtitle: instruction,
    occasion,
    recitationNote: `${instruction}.`,
    repetitionCount,
  };
}

const PRAYERS: readonly Prayer[] = [
  buildKustiSequence(),
  ...PRAYER_TEXTS.map(buildSinglePrayer),
  ...YATHA_AHU_VAIRYO_COUNTS.map(buildRepeatedPrayer),
];

/** Lists everything that the reader can open. */
export function listPrayers(): readonly Prayer[] {
  return PRAYERS;
}

function findPrayer(prayerId: string): Prayer | undefined {
  return PRAYERS.find(({ id }) => id === prayerId);
}

export function getPrayer(prayerId: string): Prayer {
  const prayer = findPrayer(prayerId);
  if (!prayer) {
    throw new RangeError(`prayerId (${prayerId}) must be an id from listPrayers`);
  }
  return prayer;
}

export function findRojInvocation(rojIndex: number): Prayer | undefined {
  return findPrayer(getRojInvocationId(rojIndex));
}

export function getGahDedication(gahId: GahId): PrayerText {
  return getPrayerText(getGahDedicationId(gahId));
}

export function findTextByTitle(title: string | undefined): PrayerText | undefined {
  return PRAYER_TEXTS.find(text => text.title === title);
}

/** Returns the title of `prayer`, with a Roj or Gah name in `script`. */
export function formatPrayerTitle(prayer: Prayer | PrayerText, t: Translator): string {
  const roj = findInvokedRoj(prayer);
  if (roj) {
    return `${formatNamedDay(roj, t)} invocation`;
  }
  const gahId = findDedicatedGahId(prayer);
  return gahId ? `${getGahName(gahId, t)} Geh dedication` : prayer.title;
}
