import { addEditFields } from '../../../tests/support/pushedEvents';
import { UNTOUCHED_IMPORT_UPDATED_AT } from './editTime';
import { INITIAL_COUNTERS, mergePush } from './mergePush';

const NOW_MS = Date.parse('2024-08-16T00:00:00Z');
const EVENT = { ...addEditFields(), isShared: true };
const EARLIER = '2024-08-15T04:00:00.000Z';
const LATER = '2024-08-15T05:00:00.000Z';

/** Device A pushes EVENT, and then each of `edits` is pushed in turn. Returns the last result. */
function mergeEdits(edits, initialCounters = INITIAL_COUNTERS) {
  const storedEvents = new Map();
  let result = { counters: initialCounters };
  for (const [index, { deviceId = 'a', ...fields }] of [{}, ...edits].entries()) {
    const request = { deviceId, events: [{ ...EVENT, editSequence: index + 1, ...fields }] };
    result = mergePush(request, { ownerId: 'owner', nowMs: NOW_MS, counters: result.counters, storedEvents });
    result.changedEvents.forEach(event => storedEvents.set(event.record.id, event));
  }
  return result;
}

function listSharedFlags(...edits) {
  return mergeEdits(edits).response.events.map(({ isShared }) => isShared);
}

test.each([EARLIER, LATER])('a conflict with an unshared edit of %s shares neither version', updatedAt => {
  expect(listSharedFlags({ deviceId: 'b', title: 'B', isShared: false, updatedAt })).toEqual([false, false]);
});

test('a later edit from a phone that missed the switch does not share the event again', () => {
  expect(listSharedFlags({ isShared: false }, { deviceId: 'b', title: 'B', updatedAt: LATER })).toEqual([
    false,
    false,
  ]);
});

test('the phone that won a conflict does not share the event again before it has pulled', () => {
  const unsharedEdit = { deviceId: 'b', title: 'B', isShared: false, updatedAt: EARLIER };

  expect(listSharedFlags(unsharedEdit, { title: 'A', baseRevision: NOW_MS })).toEqual([false]);
});

test('a conflict between two shared versions shares the winner and not the copy', () => {
  expect(listSharedFlags({ deviceId: 'b', title: 'B', updatedAt: LATER })).toEqual([true, false]);
});

test('versions that differ only in isShared make no conflict copy', () => {
  expect(listSharedFlags({ deviceId: 'b', isShared: false })).toEqual([false]);
});

test('a phone can share again what it unshared, without a response in between', () => {
  expect(listSharedFlags({ isShared: false }, { isShared: true })).toEqual([true]);
});

test('an import on another phone keeps the event shared', () => {
  expect(listSharedFlags({ deviceId: 'b', isShared: false, updatedAt: UNTOUCHED_IMPORT_UPDATED_AT })).toEqual(
    [true],
  );
});

test.each([
  [2, { date: '1964-08-21' }],
  [2, { ceremonyDetails: { dasmu: { place: 'Wadiaji' } } }],
  [2, { isShared: false }],
  [2, { deleted: true }],
  [1, { notes: 'Private', reminders: [0] }],
  [1, { id: '00000000-0000-4000-8000-000000000000', isShared: false }],
])('the revision of the shared list is %i after an edit of %j', (revision, fields) => {
  expect(mergeEdits([fields]).counters.sharedRevision).toBe(revision);
});

test('rejects the 1,001st shared event', () => {
  const { response } = mergeEdits([], { ...INITIAL_COUNTERS, sharedEventCount: 1_000 });

  expect(response.rejectedEvents).toEqual([{ id: EVENT.id, code: 'sharedListFull' }]);
});

test('accepts an edit of the 1,000th shared event', () => {
  const { response } = mergeEdits([{ title: 'A' }], { ...INITIAL_COUNTERS, sharedEventCount: 999 });

  expect(response.events).toMatchObject([{ title: 'A', isShared: true }]);
});
