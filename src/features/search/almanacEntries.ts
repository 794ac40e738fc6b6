import { FESTIVALS, MUKTAD_BY_DAY_COUNT } from '../../data/festivals';
import { FIRE_TEMPLES, FORMER_CITY_NAMES, type FireTemple } from '../../data/fireTemples';
import { GAH_NAMES, GATHA_NAMES, MAH_NAMES, ROJ_NAMES, type DayName } from '../../data/names';
import { NAAMGRAHAN_TERMS, REMEMBRANCE_START_TERMS } from '../../data/remembranceSearchTerms';
import { ENGLISH_TRANSLATOR } from '../../i18n/englishTranslator';
import { GUJARATI_TRANSLATOR } from '../../i18n/gujaratiTranslator';
import type { Translator } from '../../i18n/translator';
import type { NamedDay } from '../../types/calendar';
import type { FestivalRule } from '../../types/festival';
import { GAH_IDS, type GahId } from '../../types/times';
import { getDayNameRecord } from '../calendar/parsiNames';
import { formatPlaceName } from '../cities/cityText';
import { getItemAt } from '../collections';
import { getDayMeaning } from '../festivals/dayMeaning';
import { findCelebratedRojIndex } from '../festivals/festivalRules';
import { describeFestival, getTempleName } from '../festivals/festivalText';
import { describePrayer, listPrayers, listSearchAliases, type Prayer } from '../prayers/prayerCatalog';
import { listOccasionIds } from '../prayers/prayerGroups';
import type { MoonDay } from '../times/moon';

/** Something that ships with the app and that Search can open. */
export type AlmanacResult =
  | { kind: 'festival'; festivalId: string }
  | { kind: 'day'; day: NamedDay }
  | { kind: 'mah'; mahIndex: number }
  | { kind: 'gah'; gahId: GahId }
  | { kind: 'choghadiya' }
  | { kind: 'remembranceStart' | 'naamgrahan' }
  | { kind: 'moonDay'; moonDay: MoonDay }
  | { kind: 'prayer'; prayer: Prayer }
  | { kind: 'temple'; temple: FireTemple };

export type AlmanacEntry = {
  result: AlmanacResult;
  names: string[];
  aliases: readonly string[];
  keywords: string[];
};

/** The words that people type beside a name, as in "Bahman mahino". */
const KEYWORDS = {
  roj: ['Roj', 'Roz', 'રોજ'],
  gatha: ['Gatha', 'day', 'ગાથા'],
  mah: ['Mah', 'Mahino', 'month', 'માહ', 'મહિનો'],
  gah: ['times', 'timings'],
  parab: ['Parab', 'Parabh', 'nu', 'Jashan', 'Salgreh', 'પરબ', 'જશન'],
  temple: ['fire temple', 'Agiary', 'Agiyari', 'Salgreh', 'અગિયારી', 'સાલગ્રેહ'],
  prayer: ['prayers'],
};

const MOON_DAY_ALIASES: Record<MoonDay, string[]> = {
  amas: ['Amavas', 'Amavasya', 'No moon'],
  poonam: ['Purnima', 'Full moon'],
};

function buildChoghadiyaEntry(t: Translator): AlmanacEntry {
  return {
    result: { kind: 'choghadiya' },
    names: [t('times.choghadiya')],
    aliases: ['Chogadia', 'ચોઘડિયા'],
    keywords: ['auspicious times', 'sunrise', 'sunset'],
  };
}

function listRemembranceEntries(t: Translator): AlmanacEntry[] {
  return [
    {
      result: { kind: 'remembranceStart' },
      names: [t('remembrance.start.title')],
      ...REMEMBRANCE_START_TERMS,
    },
    { result: { kind: 'naamgrahan' }, names: [t('naamgrahan.title')], ...NAAMGRAHAN_TERMS },
  ];
}

function buildMoonDayEntry(moonDay: MoonDay, t: Translator): AlmanacEntry {
  return {
    result: { kind: 'moonDay', moonDay },
    names: [t(`times.moonDays.${moonDay}`)],
    aliases: MOON_DAY_ALIASES[moonDay],
    keywords: [],
  };
}

function listOtherSpellings({ gujarati, searchAliases }: DayName): string[] {
  return [gujarati, ...searchAliases];
}

function buildNameEntry(
  result: AlmanacResult,
  name: DayName,
  keywords: string[],
  t: Translator,
): AlmanacEntry {
  return { result, names: [name[t.nameScript]], aliases: name.searchAliases, keywords };
}

/** "Geh" is an alias, so that the times rank above the prayers that have the same alias. */
function buildGahEntry(gahId: GahId, t: Translator): AlmanacEntry {
  const entry = buildNameEntry({ kind: 'gah', gahId }, GAH_NAMES[gahId], KEYWORDS.gah, t);
  return { ...entry, aliases: [...entry.aliases, 'Geh', 'Gah', 'ગેહ'] };
}

function buildDayEntry(day: NamedDay, t: Translator): AlmanacEntry {
  const { avestanName, yazad, meaning } = getDayMeaning(day, t);
  const keywords = [...KEYWORDS[day.kind], avestanName ?? '', yazad ?? '', meaning];
  return buildNameEntry({ kind: 'day', day }, getDayNameRecord(day), keywords, t);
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

function buildFestivalEntry(rule: FestivalRule, t: Translator): AlmanacEntry {
  const { name, summary } = describeFestival(rule, t);
  return {
    result: { kind: 'festival', festivalId: rule.id },
    names: [name],
    aliases: rule.searchAliases,
    keywords: [...listFestivalKeywords(rule), summary],
  };
}

function buildPrayerEntry(prayer: Prayer, t: Translator): AlmanacEntry {
  const { title, subtitle } = describePrayer(prayer, t);
  return {
    result: { kind: 'prayer', prayer },
    names: [title],
    aliases: listSearchAliases(prayer),
    keywords: [...KEYWORDS.prayer, ...listOccasionIds(prayer).map(id => t(`prayers.groups.${id}`)), subtitle],
  };
}

function buildTempleEntry(temple: FireTemple, t: Translator): AlmanacEntry {
  return {
    result: { kind: 'temple', temple },
    names: [getTempleName(temple, t)],
    aliases: temple.name.includes('Atash Behram') ? ['Atashbehram'] : [],
    keywords: [
      ...KEYWORDS.temple,
      temple.city,
      formatPlaceName(temple.city, GUJARATI_TRANSLATOR),
      FORMER_CITY_NAMES[temple.city] ?? '',
    ],
  };
}

/** The order of the entries breaks ties between exact matches. */
function listEntriesInLanguage(t: Translator): AlmanacEntry[] {
  return [
    ...GAH_IDS.map(gahId => buildGahEntry(gahId, t)),
    ...ROJ_NAMES.map((_, index) => buildDayEntry({ kind: 'roj', rojIndex: index + 1 }, t)),
    ...GATHA_NAMES.map((_, index) => buildDayEntry({ kind: 'gatha', gathaIndex: index + 1 }, t)),
    ...MAH_NAMES.map((name, index) =>
      buildNameEntry({ kind: 'mah', mahIndex: index + 1 }, name, KEYWORDS.mah, t),
    ),
    // Both forms of Muktad have the same id, name and aliases.
    ...[...FESTIVALS, MUKTAD_BY_DAY_COUNT[10]].map(rule => buildFestivalEntry(rule, t)),
    buildChoghadiyaEntry(t),
    ...listRemembranceEntries(t),
    buildMoonDayEntry('amas', t),
    buildMoonDayEntry('poonam', t),
    ...listPrayers().map(prayer => buildPrayerEntry(prayer, t)),
    ...FIRE_TEMPLES.map(temple => buildTempleEntry(temple, t)),
  ];
}

/** Each entry has its names in both scripts. Its keywords are in English, and in the language of `t`. */
export function listAlmanacEntries(t: Translator): AlmanacEntry[] {
  const gujaratiEntries = listEntriesInLanguage(GUJARATI_TRANSLATOR);
  return listEntriesInLanguage(ENGLISH_TRANSLATOR).map((entry, index) => {
    const { names, keywords } = getItemAt(gujaratiEntries, index);
    return {
      ...entry,
      names: [...entry.names, ...names],
      keywords: t.language === 'gu' ? [...new Set([...entry.keywords, ...keywords])] : entry.keywords,
    };
  });
}
