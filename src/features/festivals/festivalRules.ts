import { FESTIVALS, MUKTAD_BY_DAY_COUNT } from '../../data/festivals';
import { FIRE_TEMPLES, type FireTemple } from '../../data/fireTemples';
import { ROJ_NAMES } from '../../data/names';
import type { FestivalRule } from '../../types/festival';
import type { Settings } from '../../types/settings';
import { getItemAt } from '../collections';

export type FestivalSettings = Pick<Settings, 'reckoning' | 'muktadDayCount' | 'followedTempleIds'>;

function buildRojCelebration(rojIndex: number): FestivalRule {
  const { english, searchAliases } = getItemAt(ROJ_NAMES, rojIndex - 1);
  return {
    id: `${english.toLowerCase()}-roj`,
    searchAliases,
    category: 'festival',
    kind: 'everyMonthRoj',
    rojIndexes: [rojIndex],
    durationDays: 1,
    reckoning: null,
  };
}

export function buildTempleSalgreh({ id, city, reckoning, rojIndex, mahIndex }: FireTemple): FestivalRule {
  return {
    id,
    searchAliases: [city],
    category: 'festival',
    kind: 'parsiDate',
    day: { kind: 'roj', rojIndex, mahIndex },
    durationDays: 1,
    reckoning,
  };
}

const TEMPLE_SALGREHS = FIRE_TEMPLES.map(buildTempleSalgreh);

/** One for each Roj, in order. Behram Roj is also a festival, and keeps that rule. */
export const ROJ_CELEBRATIONS: readonly FestivalRule[] = ROJ_NAMES.map((_, index) => {
  const celebration = buildRojCelebration(index + 1);
  return FESTIVALS.find(({ id }) => id === celebration.id) ?? celebration;
});

/** Lists the rules that mark days in Today, Calendar and Agenda. */
export function listCalendarRules({
  reckoning,
  muktadDayCount,
  followedTempleIds,
}: FestivalSettings): FestivalRule[] {
  return [
    // In the Kadmi reckoning, Kadmi New Year would repeat Navroze.
    ...FESTIVALS.filter(({ id }) => reckoning !== 'kadmi' || id !== 'kadmi-navroze'),
    MUKTAD_BY_DAY_COUNT[muktadDayCount],
    ...TEMPLE_SALGREHS.filter(({ id }) => followedTempleIds.includes(id)),
  ];
}

/** Finds a festival, a Roj celebration or a temple Salgreh, whether or not it marks the calendar. */
export function findFestivalRule(
  festivalId: string,
  { muktadDayCount }: FestivalSettings,
): FestivalRule | undefined {
  return [...FESTIVALS, MUKTAD_BY_DAY_COUNT[muktadDayCount], ...ROJ_CELEBRATIONS, ...TEMPLE_SALGREHS].find(
    ({ id }) => id === festivalId,
  );
}

export function isTempleSalgreh(rule: FestivalRule): boolean {
  return TEMPLE_SALGREHS.some(({ id }) => id === rule.id);
}

export function getRojCelebration(rojIndex: number): FestivalRule {
  return getItemAt(ROJ_CELEBRATIONS, rojIndex - 1);
}

/** Returns the Roj that a Parab or a Roj celebration honours, and undefined for any other rule. */
export function findCelebratedRojIndex(rule: FestivalRule): number | undefined {
  if (rule.kind === 'rojEqualsMah' && rule.day.kind === 'roj') {
    return rule.day.rojIndex;
  }
  return rule.kind === 'everyMonthRoj' && rule.rojIndexes.length === 1 ? rule.rojIndexes[0] : undefined;
}

/** Returns the Parab of the Roj, or its monthly celebration when it has no Parab. */
export function getSalgrehRule(rojIndex: number): FestivalRule {
  const parab = FESTIVALS.find(
    rule => rule.kind === 'rojEqualsMah' && findCelebratedRojIndex(rule) === rojIndex,
  );
  return parab ?? getRojCelebration(rojIndex);
}
