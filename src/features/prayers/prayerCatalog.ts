import { GAH_NAMES, type DayName } from '../../data/names';
import { YATHA_AHU_VAIRYO_COUNTS } from '../../data/prayerCounts';
import PRAYER_RECORDS from '../../data/prayers.json';
import { ENGLISH_CATALOG } from '../../i18n/locales/en';
import type { Translator } from '../../i18n/translator';
import type { NamedDay } from '../../types/calendar';
import { GAH_IDS, type GahId } from '../../types/times';
import { getDayNameRecord } from '../calendar/parsiNames';
import { parseKey } from '../collections';

type PrayerMessages = typeof ENGLISH_CATALOG.prayers;

export type Occasion = keyof PrayerMessages['occasions'];

/** An entry of data/prayers.json. Its `id` also names its messages in the catalog. */
export type PrayerText = {
  id: keyof PrayerMessages['byId'];
  occasion: Occasion;
  rojIndexes: number[];
  searchAliases: string[];
  /**
   * Paragraphs, separated by an empty line: lines to recite, the name of an instruction such as `[afterMeal]`,
   * another text such as `[include hazangrem]`, or a counted text such as `ashem-vohu (3)`.
   */
  body: string;
};

type Repetition = (typeof YATHA_AHU_VAIRYO_COUNTS)[number];

/** What the reader opens: one text, a sequence of texts, or one text that is repeated. */
export type Prayer = Omit<PrayerText, 'id' | 'body'> & { texts: PrayerText[] } & (
    { id: PrayerText['id']; repetitionCount?: undefined } | (Repetition & { id: string })
  );

type PrayerDescription = { title: string; subtitle: string; recitationNote: string; meaning: string };

const PRAYER_TEXTS: PrayerText[] = PRAYER_RECORDS.map(record => ({
  ...record,
  id: parseKey(ENGLISH_CATALOG.prayers.byId, record.id),
  occasion: parseKey(ENGLISH_CATALOG.prayers.occasions, record.occasion),
}));

export function getPrayerText(textId: string): PrayerText {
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

/** Returns the name of the Roj or Gah in the title of `prayer`. */
function findTitleName(prayer: Prayer | PrayerText): DayName | undefined {
  const roj = findInvokedRoj(prayer);
  const gahId = findDedicatedGahId(prayer);
  return roj ? getDayNameRecord(roj) : gahId && GAH_NAMES[gahId];
}

function listNameAliases(text: PrayerText): string[] {
  const name = findTitleName(text);
  return name ? [name.gujarati, ...name.searchAliases] : [];
}

function buildSinglePrayer(text: PrayerText): Prayer {
  return { ...text, searchAliases: [...text.searchAliases, ...listNameAliases(text)], texts: [text] };
}

function buildKustiSequence(): Prayer {
  return {
    id: 'kusti',
    occasion: 'kusti',
    rojIndexes: [],
    searchAliases: ['Kushti', 'Kasti', 'Padyab', 'Sudreh'],
    texts: ['kem-na-mazda', 'nirang-kusti', 'jasa-me-avanghe-mazda'].map(getPrayerText),
  };
}

function buildRepeatedPrayer(repetition: Repetition): Prayer {
  const text = getPrayerText('yatha-ahu-vairyo');
  return { ...text, ...repetition, id: `${text.id}-${repetition.repetitionCount}`, texts: [text] };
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

export function describePrayer(prayer: Prayer | PrayerText, t: Translator): PrayerDescription {
  if ('purpose' in prayer) {
    return {
      title: t(`prayers.repeated.titles.${prayer.purpose}`),
      subtitle: t('prayers.repeated.subtitle', { count: prayer.repetitionCount }),
      recitationNote: t('prayers.repeated.recitationNote', { count: prayer.repetitionCount }),
      meaning: t('prayers.byId.yatha-ahu-vairyo.meaning'),
    };
  }
  const name = findTitleName(prayer);
  return {
    title: t(`prayers.byId.${prayer.id}.title`, name && { name: name[t.nameScript] }),
    subtitle: t(`prayers.byId.${prayer.id}.subtitle`),
    recitationNote: t(`prayers.byId.${prayer.id}.recitationNote`),
    meaning: t(`prayers.byId.${prayer.id}.meaning`),
  };
}
