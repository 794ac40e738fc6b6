import { GAH_NAMES, type DayName } from '../../data/names';
import { OMITTED_PRAYERS } from '../../data/omittedPrayers';
import { YATHA_AHU_VAIRYO_COUNTS } from '../../data/prayerCounts';
import { PRAYER_TEXTS } from '../../data/prayers';
import type { MessageKey } from '../../i18n/messageKey';
import type { Translator } from '../../i18n/translator';
import type { OwnPrayer, Passage, PrayerFacts } from '../../types/prayer';
import { GAH_IDS, type GahId } from '../../types/times';
import { getDayNameRecord } from '../calendar/parsiNames';

type TextId = (typeof PRAYER_TEXTS)[number]['id'];
type Repetition = (typeof YATHA_AHU_VAIRYO_COUNTS)[number];

/** What the reader opens. */
export type Prayer = PrayerFacts &
  (
    | { kind: 'text'; id: TextId; loadPassages(): Passage[] }
    | { kind: 'sequence'; id: 'kusti'; textIds: TextId[] }
    | ({ kind: 'repeated'; id: string; textId: TextId } & Repetition)
    | { kind: 'omitted'; id: (typeof OMITTED_PRAYERS)[number]['id']; noteKey?: MessageKey }
    | ({ kind: 'own'; noteKey?: MessageKey } & OwnPrayer)
  );

type PrayerDescription = { title: string; subtitle: string; recitationNote?: string; meaning?: string };

/** Only a part of the Baj for the bath, the hair and the nails. */
const UNLISTED_TEXT_ID: TextId = 'kem-na-mazda-opening';

const PRAYERS: Prayer[] = [
  {
    kind: 'sequence',
    id: 'kusti',
    searchAliases: ['Kushti', 'Kasti', 'Padyab', 'Sudreh'],
    textIds: ['kem-na-mazda', 'nirang-kusti', 'jasa-me-avanghe-mazda'],
  },
  ...PRAYER_TEXTS.map((text): Prayer => ({ kind: 'text', ...text })),
  ...YATHA_AHU_VAIRYO_COUNTS.map((repetition): Prayer => ({
    kind: 'repeated',
    id: `yatha-ahu-vairyo-${repetition.repetitionCount}`,
    textId: 'yatha-ahu-vairyo',
    ...repetition,
  })),
  ...OMITTED_PRAYERS.map((prayer): Prayer => ({ kind: 'omitted', ...prayer })),
];

const PRAYERS_BY_ID = new Map(PRAYERS.map(prayer => [prayer.id, prayer]));

/** Lists the prayers that the app names, with or without a text. */
export function listPrayers(): Prayer[] {
  return PRAYERS.filter(({ id }) => id !== UNLISTED_TEXT_ID);
}

export function findPrayer(prayerId: string): Prayer | undefined {
  return PRAYERS_BY_ID.get(prayerId);
}

export function getPrayer(prayerId: string): Prayer {
  const prayer = findPrayer(prayerId);
  if (!prayer) {
    throw new RangeError(`prayerId (${prayerId}) must be an id from listPrayers`);
  }
  return prayer;
}

export function loadPassages(textId: string): Passage[] {
  const prayer = findPrayer(textId);
  if (prayer?.kind !== 'text') {
    throw new RangeError(`textId (${textId}) must be an id in PRAYER_TEXTS`);
  }
  return prayer.loadPassages();
}

export function getRojInvocationId(rojIndex: number): string {
  return `siroza-${String(rojIndex).padStart(2, '0')}`;
}

export function findRojInvocation(rojIndex: number): Prayer | undefined {
  return findPrayer(getRojInvocationId(rojIndex));
}

/** Prayer books print only the name and the count of these two texts. */
export function isCountedText(textId: string): boolean {
  return textId === 'ashem-vohu' || textId === 'yatha-ahu-vairyo';
}

export function isSaidInGah({ gahIds }: Prayer, gahId: GahId): boolean {
  return gahIds?.includes(gahId) ?? true;
}

/** Returns the name of the Roj or Gah in the title of `prayer`. */
function findTitleName({ id, rojIndexes }: Prayer): DayName | undefined {
  const rojIndex = rojIndexes?.find(index => getRojInvocationId(index) === id);
  if (rojIndex !== undefined) {
    return getDayNameRecord({ kind: 'roj', rojIndex });
  }
  const gahId = id.startsWith('gah-') ? GAH_IDS.find(candidateId => id.endsWith(candidateId)) : undefined;
  return gahId && GAH_NAMES[gahId];
}

/** Includes the other spellings of the Roj or Gah in the title of `prayer`. */
export function listSearchAliases(prayer: Prayer): string[] {
  const name = findTitleName(prayer);
  return [...(prayer.searchAliases ?? []), ...(name ? [name.gujarati, ...name.searchAliases] : [])];
}

export function describePrayer(prayer: Prayer, t: Translator): PrayerDescription {
  switch (prayer.kind) {
    case 'text':
    case 'sequence': {
      const name = findTitleName(prayer);
      return {
        title: t(`prayers.byId.${prayer.id}.title`, name && { name: name[t.nameScript] }),
        subtitle: t(`prayers.byId.${prayer.id}.subtitle`),
        recitationNote: t(`prayers.byId.${prayer.id}.recitationNote`),
        meaning: t(`prayers.byId.${prayer.id}.meaning`),
      };
    }
    case 'repeated':
      return {
        title: t(`prayers.repeated.titles.${prayer.purpose}`),
        subtitle: t('prayers.repeated.subtitle', { count: prayer.repetitionCount }),
        recitationNote: t('prayers.repeated.recitationNote', { count: prayer.repetitionCount }),
        meaning: t(`prayers.byId.${prayer.textId}.meaning`),
      };
    case 'omitted':
      return {
        title: t(`prayers.omitted.titles.${prayer.id}`),
        subtitle: t('prayers.fromBook.title'),
        recitationNote: prayer.noteKey && t(prayer.noteKey),
      };
    case 'own':
      return {
        title: prayer.title,
        subtitle: t('prayers.own.subtitle'),
        recitationNote: prayer.noteKey && t(prayer.noteKey),
      };
  }
}
