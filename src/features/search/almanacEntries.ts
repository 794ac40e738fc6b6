import { FESTIVALS, MUKTAD_BY_DAY_COUNT } from '../../data/festivals';
import { FIRE_TEMPLES, FORMER_CITY_NAMES, type FireTemple } from '../../data/fireTemples';
import { GAH_NAMES, GATHA_NAMES, MAH_NAMES, ROJ_NAMES, type DayName } from '../../data/names';
import { OMITTED_PRAYERS, type OmittedPrayer } from '../../data/omittedPrayers';
import type { NamedDay } from '../../types/calendar';
import type { FestivalRule } from '../../types/festival';
import { GAH_IDS, type GahId } from '../../types/times';
import { getDayNameRecord } from '../calendar/parsiNames';
import { getDayMeaning } from '../festivals/dayMeaning';
import { findCelebratedRojIndex } from '../festivals/festivalRules';
import { listPrayers, type Prayer } from '../prayers/prayerCatalog';

/** Something that ships with the app and that Search can open. */
export type AlmanacResult =
  | { kind: 'festival'; festivalId: string }
  | { kind: 'day'; day: NamedDay }
  | { kind: 'mah'; mahIndex: number }
  | { kind: 'gah'; gahId: GahId }
  | { kind: 'choghadiya' }
  | { kind: 'prayer'; prayer: Prayer }
  | { kind: 'omittedPrayer'; title: string }
  | { kind: 'temple'; temple: FireTemple };

export type AlmanacEntry = { result: AlmanacResult; name: string; aliases: string[]; keywords: string[] };

/** The words that people type beside a name, as in "Bahman mahino". */
const KEYWORDS = {
  roj: ['Roj', 'Roz', 'રોજ'],
  gatha: ['Gatha', 'day', 'ગાથા'],
  mah: ['Mah', 'Mahino', 'month', 'માહ', 'મહિનો'],
  gah: ['times', 'timings'],
  parab: ['Parab', 'Parabh', 'nu', 'Jashan', 'Salgreh', 'પરબ'],
  temple: ['fire temple', 'Agiary', 'Agiyari', 'Salgreh', 'અગિયારી'],
  prayer: ['prayers'],
};

const CHOGHADIYA_ENTRY: AlmanacEntry = {
  result: { kind: 'choghadiya' },
  name: 'Choghadiya',
  aliases: ['Chogadia', 'ચોઘડિયા'],
  keywords: ['auspicious times', 'sunrise', 'sunset'],
};

function listOtherSpellings({ gujarati, searchAliases }: DayName): string[] {
  return [gujarati, ...searchAliases];
}

function buildNameEntry(result: AlmanacResult, name: DayName, keywords: string[]): AlmanacEntry {
  return { result, name: name.english, aliases: listOtherSpellings(name), keywords };
}

/** "Geh" is an alias, so that the times rank above the prayers that have the same alias. */
function buildGahEntry(gahId: GahId): AlmanacEntry {
  const entry = buildNameEntry({ kind: 'gah', gahId }, GAH_NAMES[gahId], KEYWORDS.gah);
  return { ...entry, aliases: [...entry.aliases, 'Geh', 'Gah', 'ગેહ'] };
}

function buildDayEntry(day: NamedDay): AlmanacEntry {
  const { avestanName, yazad, meaning, customaryPrayers } = getDayMeaning(day);
  const keywords = [...KEYWORDS[day.kind], avestanName ?? '', yazad ?? '', meaning, ...customaryPrayers];
  return buildNameEntry({ kind: 'day', day }, getDayNameRecord(day), keywords);
}

/** A Parab or a Roj celebration is also found by every spelling of its Roj, as in "Ava roj Ava mahino". */
function listFestivalKeywords(rule: FestivalRule): string[] {
  const rojIndex = findCelebratedRojIndex(rule);
  if (rojIndex === undefined) {
    return [];
  }
  const rojSpellings = listOtherSpellings(getDayNameRecord({ kind: 'roj', rojIndex }));
  const parabKeywords = rule.kind === 'rojEqualsMah' ? [...KEYWORDS.parab, ...KEYWORDS.mah] : [];
  return [...rojSpellings, ...KEYWORDS.roj, ...parabKeywords];
}

function buildFestivalEntry(rule: FestivalRule): AlmanacEntry {
  return {
    result: { kind: 'festival', festivalId: rule.id },
    name: rule.name,
    aliases: rule.searchAliases,
    keywords: listFestivalKeywords(rule),
  };
}

function buildPrayerEntry(prayer: Prayer): AlmanacEntry {
  return {
    result: { kind: 'prayer', prayer },
    name: prayer.title,
    aliases: prayer.searchAliases,
    keywords: [...KEYWORDS.prayer, prayer.occasion, prayer.subtitle],
  };
}

function buildOmittedPrayerEntry({ title, searchAliases }: OmittedPrayer): AlmanacEntry {
  return {
    result: { kind: 'omittedPrayer', title },
    name: title,
    aliases: searchAliases,
    keywords: KEYWORDS.prayer,
  };
}

function buildTempleEntry(temple: FireTemple): AlmanacEntry {
  return {
    result: { kind: 'temple', temple },
    name: temple.name,
    aliases: temple.name.includes('Atash Behram') ? ['Atashbehram'] : [],
    keywords: [...KEYWORDS.temple, temple.city, FORMER_CITY_NAMES[temple.city] ?? ''],
  };
}

/** The order of the entries breaks ties between exact matches. */
export function listAlmanacEntries(): AlmanacEntry[] {
  return [
    ...GAH_IDS.map(buildGahEntry),
    ...ROJ_NAMES.map((_, index) => buildDayEntry({ kind: 'roj', rojIndex: index + 1 })),
    ...GATHA_NAMES.map((_, index) => buildDayEntry({ kind: 'gatha', gathaIndex: index + 1 })),
    ...MAH_NAMES.map((name, index) =>
      buildNameEntry({ kind: 'mah', mahIndex: index + 1 }, name, KEYWORDS.mah),
    ),
    // Both forms of Muktad have the same id, name and aliases.
    ...[...FESTIVALS, MUKTAD_BY_DAY_COUNT[10]].map(buildFestivalEntry),
    CHOGHADIYA_ENTRY,
    ...listPrayers().map(buildPrayerEntry),
    ...OMITTED_PRAYERS.map(buildOmittedPrayerEntry),
    ...FIRE_TEMPLES.map(buildTempleEntry),
  ];
}
