import { EVENT_DEFAULTS } from '../../src/features/events/eventSchema';
import { NewerSchemaError } from '../../src/features/formats/versioning';
import fixture from '../../tests/fixtures/firestore-v1.json';
import { decodeCounters, decodeEvent, encodeEvent } from './documents';

const [CONFLICT_COPY, EVENT, TOMBSTONE] = fixture.events;

test.each([
  ['event', EVENT],
  ['conflict copy', CONFLICT_COPY],
])('upgrades a version 1 %s with every field', (_, document) => {
  expect(encodeEvent(decodeEvent(document))).toEqual({ ...EVENT_DEFAULTS, ...document, schemaVersion: 2 });
});

test('adds no content to a version 1 tombstone', () => {
  expect(encodeEvent(decodeEvent(TOMBSTONE))).toEqual({ ...TOMBSTONE, schemaVersion: 2 });
});

test('reads the counters of a version 1 account', () => {
  expect(decodeCounters(fixture.user)).toMatchObject({ lastRevision: 1723701600003, liveEventCount: 1 });
});

test('refuses an event of a newer version', () => {
  expect(() => decodeEvent({ ...EVENT, schemaVersion: 3 })).toThrow(NewerSchemaError);
});
