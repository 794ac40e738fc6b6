import type { MessageName } from '../../i18n/messageKey';
import type { Translator } from '../../i18n/translator';
import type { FestivalOccurrence, FestivalRule } from '../../types/festival';
import { isTempleSalgreh } from './festivalRules';
import { describeFestival } from './festivalText';

/** Selects a day's artwork. Only a joyful day has a greeting and offers wishes. */
export type Mood = 'joyful' | 'solemn' | 'ordinary';

type GreetingName = MessageName<'festivals.greetings'>;

const CATEGORY_MOODS: Record<FestivalRule['category'], Mood> = {
  festival: 'joyful',
  solemn: 'solemn',
  observance: 'ordinary',
};

/** By rule id. These festivals stay joyful on a solemn day, as Navroze does in the 18-day Muktad. */
const MAJOR_FESTIVAL_GREETINGS: Record<string, GreetingName> = {
  navroze: 'newYear',
  'kadmi-navroze': 'newYear',
  'khordad-sal': 'khordadSal',
  'jamshedi-navroz': 'jamshediNavroz',
};

/** Finds the one of a day's `festivals` that sets its mood: a major festival, else a solemn one, else the first. */
export function findLeadingFestival(festivals: FestivalOccurrence[]): FestivalOccurrence | undefined {
  return (
    festivals.find(({ rule }) => rule.id in MAJOR_FESTIVAL_GREETINGS) ??
    festivals.find(({ rule }) => rule.category === 'solemn') ??
    festivals[0]
  );
}

export function getDayMood(festivals: FestivalOccurrence[]): Mood {
  const festival = findLeadingFestival(festivals);
  return festival ? CATEGORY_MOODS[festival.rule.category] : 'ordinary';
}

/** Returns the mood of `rule` on a day that has `dayFestivals`. A Gahambar during Muktad is solemn. */
export function getFestivalMood(rule: FestivalRule, dayFestivals: FestivalOccurrence[]): Mood {
  const mood = CATEGORY_MOODS[rule.category];
  return mood === 'joyful' && getDayMood(dayFestivals) === 'solemn' ? 'solemn' : mood;
}

function selectGeneralGreeting(rule: FestivalRule): GreetingName {
  if (rule.kind === 'rojEqualsMah') {
    return 'parab';
  }
  return isTempleSalgreh(rule) ? 'salgreh' : 'blessing';
}

/** Returns the greeting of a joyful festival, and the summary of any other. */
export function formatGreeting(rule: FestivalRule, t: Translator): string {
  if (rule.category !== 'festival') {
    return describeFestival(rule, t).summary;
  }
  const name = MAJOR_FESTIVAL_GREETINGS[rule.id] ?? selectGeneralGreeting(rule);
  return t(`festivals.greetings.${name}`);
}
