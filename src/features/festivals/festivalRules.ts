import { FESTIVALS, MUKTAD_BY_DAY_COUNT } from '../../data/festivals';
import { FIRE_TEMPLES, type FireTemple } from '../../data/fireTemples';
import { ROJ_NAMES } from '../../data/names';
import { ROJ_MEANINGS } from '../../data/rojMeanings';
import type { FestivalRule } from '../../types/festival';
import type { Settings } from '../../types/settings';
import { getItemAt } from '../collections';

export type FestivalSettings = Pick<Settings, 'reckoning' | 'muktadDayCount' | 'followedTempleIds'>;

function buildRojCelebration(rojIndex: number): FestivalRule {
  const { english, searchAliases } = getItemAt(ROJ_NAMES, rojIndex - 1);
  const { meaning, significance } = getItemAt(ROJ_MEANINGS, rojIndex - 1);
  return {
    id: `${english.toLowerCase()}-roj`,
    name: `${english} Roj`,
    searchAliases,
    category: 'festival',
    kind: 'everyMonthRoj',
    rojIndexes: [rojIndex],
    durationDays: 1,
    reckoning: null,
    summary: meaning,
    description: significance,
  };
}

function buildTempleSalgreh({ id, name, city, reckoning, rojIndex, mahIndex }: FireTemple): FestivalRule {
  return {
    id,
    name: `${name} Salgreh`,
    searchAliases: [city],
    category: 'festival',
    kind: 'parsiDate',
    day: { kind: 'roj', rojIndex, mahIndex },
    durationDays: 1,
    reckoning,
    summary: `Fire temple anniversary in ${city}`,
    description: `The anniversary of the enthronement of the sacred fire at ${name}, ${city}. It is usually marked with a Jashan; ask the temple for its timings.`,
  };
}

const TEMPLE_SALGREHS = FIRE_TEMPLES.map(buildTempleSalgreh);

/** The Roj celebrations that are not festivals in their own right, as Behram Roj is. */
const ORDINARY_ROJ_CELEBRATIONS = ROJ_NAMES.map((_, index) => buildRojCelebration(index + 1)).filter(
  celebration => !FESTIVALS.some(festival => festival.id === celebration.id),
);

/** Lists the rules that mark days in Today, Calendar and Agenda. */
export function listCalendarRules({ muktadDayCount, followedTempleIds }: FestivalSettings): FestivalRule[] {
  return [
    ...FESTIVALS,
    MUKTAD_BY_DAY_COUNT[muktadDayCount],
    ...TEMPLE_SALGREHS.filter(rule => followedTempleIds.includes(rule.id)),
  ];
}

/** Finds a festival, a Roj celebration or a temple Salgreh, whether or not it marks the calendar. */
export function findFestivalRule(festivalId: string, settings: FestivalSettings): FestivalRule | undefined {
  return [...listCalendarRules(settings), ...ORDINARY_ROJ_CELEBRATIONS, ...TEMPLE_SALGREHS].find(
    rule => rule.id === festivalId,
  );
}

/** Returns the Parab of the Roj, or its monthly celebration when it has no Parab. */
export function getSalgrehRule(rojIndex: number): FestivalRule {
  const parab = FESTIVALS.find(
    rule => rule.kind === 'rojEqualsMah' && rule.day.kind === 'roj' && rule.day.rojIndex === rojIndex,
  );
  return parab ?? buildRojCelebration(rojIndex);
}
