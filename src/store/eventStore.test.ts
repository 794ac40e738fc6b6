import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildEvent, buildSampleEvents } from '../../dev/sampleEvents';
import { crashAfterWrites, listTitles } from '../../tests/support/syncPhone';
import { EventLimitError, MAX_EVENT_COUNT } from '../features/events/eventLimits';
import { NewerSchemaError } from '../features/formats/versioning';
import { createTaskDependencies } from './taskDependencies';

const EVENT = buildEvent({ title: 'First' });
const OTHER_EVENT = buildEvent({ title: 'Second' });
const EVENT_KEY = `event:${EVENT.id}`;

async function loadStore(services) {
  const { eventStore } = createTaskDependencies(services);
  await eventStore.loadState();
  return eventStore;
}

async function createStoreWith(events) {
  const services = createFakeServices();
  const store = await loadStore(services);
  await store.saveEvents(events);
  return { services, storage: services.storage, store };
}

async function loadTitles(services) {
  return listTitles((await loadStore(services)).getState().events);
}

test('loads a saved event, with any script, after a restart', async () => {
  const event = buildEvent({ title: 'રુસ્તમ 🪔', notes: '"Quoted"\nline' });
  const { services } = await createStoreWith([event]);

  const { events } = (await loadStore(services)).getState();

  expect(events).toMatchObject([{ ...event, ownerId: null, syncState: 'local' }]);
});

test('saving one event writes only that event', async () => {
  const { storage, store } = await createStoreWith(buildSampleEvents(100));
  const setMany = jest.spyOn(storage, 'setMany');

  await store.saveEvents([EVENT]);

  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([[EVENT_KEY]]);
});

test('keeps the identity of events after a save that changes nothing', async () => {
  const { store } = await createStoreWith([EVENT]);
  const { events } = store.getState();

  await store.saveEvents([{ ...EVENT }]);

  expect(store.getState().events).toBe(events);
});

test('applies concurrent changes in the order of the calls', async () => {
  const { services, store } = await createStoreWith([]);

  await Promise.all([
    store.saveEvents([EVENT]),
    store.saveEvents([OTHER_EVENT]),
    store.deleteEvents([EVENT.id]),
  ]);

  expect(await loadTitles(services)).toEqual(['Second']);
});

test.each([
  ['save', store => store.saveEvents([OTHER_EVENT])],
  ['deletion', store => store.deleteEvents([EVENT.id])],
])('a %s whose write fails rejects and changes nothing', async (_, changeStore) => {
  const { storage, store } = await createStoreWith([EVENT]);
  storage.failures.write = true;

  await expect(changeStore(store)).rejects.toThrow('write failure');

  expect(listTitles(store.getState().events)).toEqual(['First']);
});

test('completes an interrupted deletion at the next launch', async () => {
  const { services, storage, store } = await createStoreWith([EVENT]);
  const restoreStorage = crashAfterWrites(storage, 1);
  await store.deleteEvents([EVENT.id]);
  restoreStorage();

  expect(await loadTitles(services)).toEqual([]);
  expect(await storage.getAllKeys()).not.toContain(EVENT_KEY);
});

test('keeps an event that was saved again after an interrupted deletion', async () => {
  const { services, storage, store } = await createStoreWith([EVENT]);
  const restoreStorage = crashAfterWrites(storage, 1);
  await store.deleteEvents([EVENT.id]);
  restoreStorage();

  await store.saveEvents([EVENT]);

  expect(await loadTitles(services)).toEqual(['First']);
});

test.each([
  ['truncated', text => text.slice(0, 40)],
  ['impossible', text => text.replace(EVENT.date, '1964-02-30')],
  ['null', () => '{"version":1,"data":null}'],
])('quarantines a record that is %s, and loads the others', async (_, corruptText) => {
  const { services, storage } = await createStoreWith([EVENT, OTHER_EVENT]);
  const text = corruptText(storage.entries.get(EVENT_KEY));
  storage.entries.set(EVENT_KEY, text);

  expect(await loadTitles(services)).toEqual(['Second']);
  expect([...storage.entries]).toContainEqual([expect.stringMatching(/^quarantine:/), text]);
});

test('refuses to load a record of a newer version, and leaves it unchanged', async () => {
  const { services, storage } = await createStoreWith([]);
  storage.entries.set(EVENT_KEY, '{"version":3,"data":{}}');

  await expect(loadStore(services)).rejects.toThrow(NewerSchemaError);

  expect([...storage.entries]).toEqual([[EVENT_KEY, '{"version":3,"data":{}}']]);
});

test('rejects a failed read instead of loading no events', async () => {
  const { services, storage } = await createStoreWith([EVENT]);
  storage.failures.read = true;

  await expect(loadStore(services)).rejects.toThrow('read failure');
});

test('refuses a whole save that would exceed the limit', async () => {
  const { storage, store } = await createStoreWith(buildSampleEvents(MAX_EVENT_COUNT - 1));

  await expect(store.saveEvents([EVENT, OTHER_EVENT])).rejects.toThrow(EventLimitError);

  expect(storage.entries.size).toBe(MAX_EVENT_COUNT - 1);
});

test('accepts an edit at the limit', async () => {
  const events = buildSampleEvents(MAX_EVENT_COUNT);
  const { store } = await createStoreWith(events);

  await store.saveEvents([{ ...events[0], title: 'Edited' }]);

  expect(store.getState().events[0].title).toBe('Edited');
});
