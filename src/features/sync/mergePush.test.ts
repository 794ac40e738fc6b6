import { buildSampleEvents } from '../../../dev/sampleEvents';
import { addEditFields } from '../../../tests/support/pushedEvents';
import { MAX_EVENT_COUNT } from '../events/eventLimits';
import { deriveConflictCopyId } from './derivedIds';
import { UNTOUCHED_IMPORT_UPDATED_AT } from './editTime';
import { INITIAL_COUNTERS, mergePush } from './mergePush';

const NOW = '2024-08-15T12:00:00.000Z';
const NOW_MS = Date.parse(NOW);
const EARLIER = '2024-08-15T01:00:00.000Z';
const LATER = '2024-08-15T09:00:00.000Z';
const STORED_EVENT = { ...addEditFields(), title: 'Stored' };
const EMPTY_ACCOUNT = {
  ownerId: 'owner',
  nowMs: NOW_MS,
  counters: INITIAL_COUNTERS,
  storedEvents: new Map(),
};

/** Pushes an edit of STORED_EVENT, which device "a" stored at revision NOW_MS. */
function mergeEdit(fields, { deviceId = 'b', liveEventCount = 1 } = {}) {
  const { counters, changedEvents } = mergePush({ deviceId: 'a', events: [STORED_EVENT] }, EMPTY_ACCOUNT);
  const storedEvents = new Map([[STORED_EVENT.id, changedEvents[0]]]);
  return mergePush(
    { deviceId, events: [{ ...STORED_EVENT, title: 'Pushed', editSequence: 2, ...fields }] },
    { ...EMPTY_ACCOUNT, counters: { ...counters, liveEventCount }, storedEvents },
  );
}

function describeResponse({ response }) {
  return response.events.map(({ title = 'tombstone', syncState }) => `${title} ${syncState}`);
}

test('assigns increasing revisions when the server clock is behind the last revision', () => {
  const request = { deviceId: 'a', events: buildSampleEvents(2).map(addEditFields) };
  const counters = { lastRevision: NOW_MS + 10, liveEventCount: 0 };

  const { response } = mergePush(request, { ...EMPTY_ACCOUNT, counters });

  expect(response.events.map(({ revision }) => revision)).toEqual([NOW_MS + 11, NOW_MS + 12]);
});

test.each([
  ['an earlier edit of the stored revision', { baseRevision: NOW_MS, updatedAt: EARLIER }, ['Pushed synced']],
  ['a later concurrent edit', { updatedAt: LATER }, ['Pushed synced', 'Stored conflict']],
  ['an earlier concurrent edit', { updatedAt: EARLIER }, ['Stored synced', 'Pushed conflict']],
  ['a simultaneous edit', {}, ['Stored synced', 'Pushed conflict']],
  ['a concurrent edit with the same content', { title: 'Stored', updatedAt: LATER }, ['Stored synced']],
  [
    'a later concurrent deletion',
    { deleted: true, title: undefined, updatedAt: LATER },
    ['tombstone synced', 'Stored conflict'],
  ],
  ['an earlier concurrent deletion', { deleted: true, updatedAt: EARLIER }, ['Stored synced']],
  ['an untouched import', { updatedAt: UNTOUCHED_IMPORT_UPDATED_AT }, ['Stored synced']],
])('merges %s', (_, fields, expectedRecords) => {
  expect(describeResponse(mergeEdit(fields))).toEqual(expectedRecords);
});

test('an untouched import with the stored content leaves the stored record unchanged', () => {
  const { response } = mergeEdit({ title: 'Stored', updatedAt: UNTOUCHED_IMPORT_UPDATED_AT });

  expect(response.events).toMatchObject([{ revision: NOW_MS, updatedAt: STORED_EVENT.updatedAt }]);
});

test('lets a device replace its own write from an old base revision', () => {
  expect(describeResponse(mergeEdit({}, { deviceId: 'a' }))).toEqual(['Pushed synced']);
});

test.each([0, 1])('ignores editSequence %i after handling 1', editSequence => {
  expect(mergeEdit({ editSequence }, { deviceId: 'a' }).changedEvents).toEqual([]);
});

test('derives the id of a conflict copy from the losing edit', () => {
  const [, copy] = mergeEdit({ updatedAt: LATER }).response.events;

  expect(copy).toMatchObject({
    id: deriveConflictCopyId(STORED_EVENT.id, { deviceId: 'a', editSequence: 1 }),
    originalEventId: STORED_EVENT.id,
  });
});

test('clamps a future updatedAt to the server time', () => {
  expect(mergeEdit({ updatedAt: '2099-01-01T00:00:00.000Z' }).response.events[0].updatedAt).toBe(NOW);
});

test('counts neither a tombstone nor a conflict copy as a live event', () => {
  expect(mergeEdit({ deleted: true, updatedAt: LATER }).counters.liveEventCount).toBe(0);
});

test('rejects a new event in a full account', () => {
  const { id } = addEditFields();

  const { response } = mergeEdit({ id }, { liveEventCount: MAX_EVENT_COUNT });

  expect(response).toEqual({
    events: [],
    rejectedEvents: [{ id, code: 'accountFull' }],
  });
});

test('accepts an edit in a full account', () => {
  const result = mergeEdit({ baseRevision: NOW_MS }, { liveEventCount: MAX_EVENT_COUNT });

  expect(describeResponse(result)).toEqual(['Pushed synced']);
});
