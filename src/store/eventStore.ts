import { createStore } from 'zustand/vanilla';
import { EventLimitError, MAX_EVENT_COUNT } from '../features/events/eventLimits';
import type { Clock } from '../services/system';
import type { EventContent, PersonalEvent } from '../types/event';
import { EVENT_FORMAT, EVENT_KEY_PREFIX } from './eventRecords';
import type { ReadonlyStore } from './persistedStore';
import { encodeRecord, type RecordStorage } from './recordStorage';
import { createWriteQueue } from './writeQueue';

type EventState = {
  /** The events that appear in the calendar: no tombstones and no conflict copies. */
  events: PersonalEvent[];
};

export type EventStore = ReadonlyStore<EventState> & {
  load(): Promise<void>;
  /**
   * Creates or replaces events in one atomic write, and resolves after it. Each of `contents` must
   * come from `parseEventContent`. Rejects with EventLimitError, or the storage error, and changes nothing.
   */
  saveEvents(contents: EventContent[]): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
};

export function createEventStore(storage: RecordStorage, clock: Clock): EventStore {
  const { setState, ...store } = createStore<EventState>(() => ({ events: [] }));
  const enqueueWrite = createWriteQueue();

  async function load(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(EVENT_KEY_PREFIX));
    setState({ events: await storage.readRecords(keys, EVENT_FORMAT) });
  }

  async function saveEvents(contents: EventContent[]): Promise<void> {
    const updatedAt = new Date(clock.getNowMs()).toISOString();
    const savedEvents = contents.map((content): PersonalEvent => ({
      ...content,
      ownerId: null,
      updatedAt,
      deleted: false,
      syncState: 'local',
      originalEventId: null,
    }));
    const eventsById = new Map([...store.getState().events, ...savedEvents].map(event => [event.id, event]));
    if (eventsById.size > MAX_EVENT_COUNT) {
      throw new EventLimitError(eventsById.size);
    }
    await storage.setMany(
      Object.fromEntries(
        savedEvents.map(event => [EVENT_KEY_PREFIX + event.id, encodeRecord(event, EVENT_FORMAT)]),
      ),
    );
    setState({ events: [...eventsById.values()] });
  }

  async function deleteEvent(eventId: string): Promise<void> {
    await storage.removeMany([EVENT_KEY_PREFIX + eventId]);
    setState(({ events }) => ({ events: events.filter(event => event.id !== eventId) }));
  }

  return {
    ...store,
    load,
    saveEvents: contents => enqueueWrite(() => saveEvents(contents)),
    deleteEvent: eventId => enqueueWrite(() => deleteEvent(eventId)),
  };
}
