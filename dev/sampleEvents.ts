import { v4 as createUuid } from 'uuid';
import { addDays } from '../src/features/calendar/isoDate';
import { getItemAt } from '../src/features/collections';
import { computeParsiIndexes } from '../src/features/events/eventDay';
import { EVENT_DEFAULTS } from '../src/features/events/eventSchema';
import type { EventContent } from '../src/types/event';

const GIVEN_NAMES = [
  'Rustom',
  'Freny',
  'Jamshed',
  'Perin',
  'Cyrus',
  'Shirin',
  'Darius',
  'Dinaz',
  'Homi',
  'Roshan',
  'Zarin',
];
const FAMILY_NAMES = [
  'Mistry',
  'Daruwalla',
  'Bharucha',
  'Irani',
  'Sethna',
  'Billimoria',
  'Patel',
  'Vakil',
  'Dastur',
];

const EVENT_KINDS: Partial<EventContent>[] = [
  { type: 'birthday', repeat: 'yearlyGregorianAndParsi' },
  { type: 'birthday', repeat: 'yearlyParsi' },
  { type: 'birthday', repeat: 'yearlyGregorian' },
  { type: 'anniversary', repeat: 'yearlyGregorian' },
  { type: 'navjote', repeat: 'yearlyParsi', time: '18:30', reminders: [60] },
  { type: 'remembrance', repeat: 'yearlyParsi', reminders: [10_080, 780, 0] },
  { type: 'custom', repeat: 'none' },
];

/** Builds a valid event. Its Roj and Mah follow from `date` unless `overrides` sets them. */
export function buildEvent(overrides: Partial<EventContent> = {}): EventContent {
  const event: EventContent = {
    ...EVENT_DEFAULTS,
    id: createUuid(),
    title: 'Rustom',
    type: 'birthday',
    date: '1964-08-20',
    repeat: 'yearlyParsi',
    ...overrides,
  };
  return { ...event, ...computeParsiIndexes(event), ...overrides };
}

/** Builds the same `count` varied events on every call, with first dates from 1940 to 2023. */
export function buildSampleEvents(count: number): EventContent[] {
  return Array.from({ length: count }, (_, index) => {
    const selectItem = <Item>(items: Item[]) => getItemAt(items, index % items.length);
    return buildEvent({
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      title: `${selectItem(GIVEN_NAMES)} ${selectItem(FAMILY_NAMES)}`,
      date: addDays('1940-01-01', (index * 7919) % 30_600),
      reminders: [780, 0],
      ...selectItem(EVENT_KINDS),
    });
  });
}
