// Two events are likely duplicates when they have the same date and much the same name.
import type { EventContent } from '../../types/event';
import { memoize } from '../memoize';
import { omitGenericWords } from '../search/genericWords';
import { splitTerms } from '../search/searchTerms';
import { foldSpelling } from '../search/spelling';

export type DuplicateIndex = {
  /** Adds `event`, and returns an earlier event of which it is a likely duplicate. */
  addEvent(event: EventContent): EventContent | undefined;
};

/** Two values match when a lookup key of one is a stored key of the other. The relation is symmetric. */
type MatchKeys = { storedKeys: string[]; lookupKeys: string[] };

const WORD_PATTERN = /^[\p{L}\p{N}]/u;

/** An event with no year matches a repeating event of its type on the same day and month, or Roj and Mah. */
function buildDateKeys(event: EventContent): MatchKeys {
  const { type, date, repeat } = event;
  if (repeat === 'none') {
    return { storedKeys: [date], lookupKeys: [date] };
  }
  const gregorianDay = `${type} ${date.slice(5)}`;
  const parsiDay = `${type} ${event.reckoning} ${event.rojIndex} ${event.mahIndex} ${event.gathaIndex}`;
  if (event.isYearKnown) {
    return {
      storedKeys: [date, gregorianDay, parsiDay],
      lookupKeys: [date, `yearless ${gregorianDay}`, `yearless ${parsiDay}`],
    };
  }
  const day = repeat === 'yearlyGregorian' ? gregorianDay : parsiDay;
  return { storedKeys: [day, `yearless ${day}`], lookupKeys: [day] };
}

/** Names match when they have the same words in any order, or when one is the beginning of the other. */
function buildNameKeys(words: string[]): MatchKeys {
  const joinWords = (wordCount: number) => words.slice(0, wordCount).sort().join(' ');
  const name = joinWords(words.length);
  const prefixes = words.slice(1).map((_, index) => joinWords(index + 1));
  return {
    storedKeys: [name, ...prefixes.map(prefix => `${prefix}…`)],
    lookupKeys: [name, `${name}…`, ...prefixes],
  };
}

/** The time of `addEvent` does not depend on the number of events in the index. */
export function createDuplicateIndex(): DuplicateIndex {
  const eventsByNameAndDate = new Map<string, Map<string, EventContent>>();
  const getSpelling = memoize(foldSpelling);

  function findEvent(nameKeys: string[], dateKeys: string[]): EventContent | undefined {
    for (const nameKey of nameKeys) {
      const eventsByDate = eventsByNameAndDate.get(nameKey);
      const dateKey = eventsByDate && dateKeys.find(key => eventsByDate.has(key));
      if (dateKey !== undefined) {
        return eventsByDate?.get(dateKey);
      }
    }
    return undefined;
  }

  function storeEvent(event: EventContent, nameKeys: string[], dateKeys: string[]): void {
    for (const nameKey of nameKeys) {
      const eventsByDate = eventsByNameAndDate.get(nameKey) ?? new Map<string, EventContent>();
      eventsByNameAndDate.set(nameKey, eventsByDate);
      for (const dateKey of dateKeys) {
        eventsByDate.set(dateKey, eventsByDate.get(dateKey) ?? event);
      }
    }
  }

  return {
    addEvent(event) {
      const words = omitGenericWords(splitTerms(event.title).filter(term => WORD_PATTERN.test(term)));
      const nameKeys = buildNameKeys(words.length > 0 ? words.map(getSpelling) : [event.title]);
      const dateKeys = buildDateKeys(event);
      const original = findEvent(nameKeys.lookupKeys, dateKeys.lookupKeys);
      storeEvent(event, nameKeys.storedKeys, dateKeys.storedKeys);
      return original;
    },
  };
}

/** Maps the id of each likely duplicate in `events` to the earlier event that it resembles, in linear time. */
export function findLikelyDuplicates(events: readonly EventContent[]): Map<string, EventContent> {
  const index = createDuplicateIndex();
  const originalsById = new Map<string, EventContent>();
  for (const event of events) {
    const original = index.addEvent(event);
    if (original) {
      originalsById.set(event.id, original);
    }
  }
  return originalsById;
}
