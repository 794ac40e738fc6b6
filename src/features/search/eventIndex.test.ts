import MiniSearch from 'minisearch';
import { buildEvent, buildSampleEvents } from '../../../dev/sampleEvents';
import { ENGLISH } from '../../../tests/support/translators';
import { createEventIndex } from './eventIndex';

function updateIndex(index, events) {
  Array.from(index.indexEvents(events));
}

function buildIndex(events) {
  const index = createEventIndex(ENGLISH);
  updateIndex(index, events);
  return index;
}

afterEach(() => jest.restoreAllMocks());

test('finds a renamed event by its new title only', () => {
  const event = buildEvent({ title: 'Rustom' });
  const index = buildIndex([event]);

  updateIndex(index, [{ ...event, title: 'Freny' }]);

  expect(index.search('rustom', 'low')).toEqual([]);
  expect(index.search('freny', 'low')).toMatchObject([{ id: event.id }]);
});

test('drops a deleted event', () => {
  const index = buildIndex([buildEvent({ title: 'Rustom' })]);

  updateIndex(index, []);

  expect(index.search('rustom', 'low')).toEqual([]);
});

test('returns the current event after a change that leaves its text alone', () => {
  const event = buildEvent({ title: 'Rustom' });
  const index = buildIndex([event]);

  updateIndex(index, [{ ...event, time: '18:30' }]);

  expect(index.search('rustom', 'low')).toMatchObject([{ time: '18:30' }]);
});

test('indexes only the saved event of 1,000', () => {
  const [event, ...otherEvents] = buildSampleEvents(1000);
  const index = buildIndex([event, ...otherEvents]);
  const addSpy = jest.spyOn(MiniSearch.prototype, 'add');

  updateIndex(index, [{ ...event, title: 'Edited' }, ...otherEvents]);

  expect(addSpy).toHaveBeenCalledTimes(1);
});

test('completes the work of an update that was dropped after one event', () => {
  const events = buildSampleEvents(3).map(event => ({ ...event, title: 'Rustom Mistry' }));
  const index = createEventIndex(ENGLISH);
  index.indexEvents(events).next();

  updateIndex(index, events);

  expect(index.search('rustom', 'low')).toHaveLength(3);
});
