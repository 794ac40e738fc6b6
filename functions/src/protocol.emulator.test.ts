import { connectAsAdmin, createEmulatorUser, readAccountDocuments } from '../../dev/emulatorClient';
import { buildEvent, buildSampleEvents } from '../../dev/sampleEvents';
import { parsePullResponse } from '../../src/features/sync/wireSchemas';
import fixture from '../../tests/fixtures/firestore-v1.json';
import { callFunction, pullEvents, pushEvents, sendRequest } from '../../tests/support/functionRequests';
import { addEditFields } from '../../tests/support/pushedEvents';

const EVENT = addEditFields();
const { firestore } = connectAsAdmin();

let user;

beforeEach(async () => {
  user = await createEmulatorUser();
});

async function storeDocuments(documents) {
  const userReference = firestore.doc(`users/${user.userId}`);
  await userReference.set(documents.user);
  await Promise.all(
    documents.events.map(event => userReference.collection('events').doc(event.id).set(event)),
  );
}

describe('valid requests', () => {
  test('returns every field of a pushed event, with Gujarati and emoji', async () => {
    const content = buildEvent({
      title: '🪔'.repeat(80),
      notes: 'રુસ્તમ, "quoted"\n\u0000<b>',
      type: 'remembrance',
      observanceDateOverrides: { dasmu: '1964-08-30', 'baj-2027-08-05': '2027-08-06' },
    });
    await pushEvents(user, [addEditFields(content)]);

    const { events, cursor } = await pullEvents(user);

    const syncFields = { ownerId: user.userId, revision: cursor, originalEventId: null, syncState: 'synced' };
    expect(events).toEqual([{ ...content, ...syncFields, deleted: false, updatedAt: EVENT.updatedAt }]);
  });

  test('gives the optional fields of an event their defaults', async () => {
    const event = { id: EVENT.id, title: 'Navjote', type: 'navjote', date: '2024-12-21', repeat: 'none' };

    const { body } = await pushEvents(user, [addEditFields(event)]);

    expect(body.events).toMatchObject([{ ...event, reckoning: 'shenshai', isYearKnown: true, time: null }]);
  });

  test('accepts a deviceId in Base64', async () => {
    expect((await pushEvents(user, [EVENT], 'q83v+/EjRWeJqw==')).status).toBe(200);
  });

  test('replaces a lone surrogate with U+FFFD', async () => {
    const { body } = await pushEvents(user, [{ ...EVENT, title: 'Cut \uD83E', notes: '\uDE94 🪔' }]);

    expect(body.events).toMatchObject([{ title: 'Cut \uFFFD', notes: '\uFFFD 🪔' }]);
    expect((await pullEvents(user)).events).toEqual(body.events);
  });

  test('pulls pages of 500', async () => {
    const events = buildSampleEvents(501).map(addEditFields);
    for (const startIndex of [0, 200, 400]) {
      await pushEvents(user, events.slice(startIndex, startIndex + 200));
    }

    const firstPage = await pullEvents(user);
    const secondPage = await pullEvents(user, firstPage.cursor);

    expect([firstPage.events.length, firstPage.hasMore]).toEqual([500, true]);
    expect(secondPage).toMatchObject({ events: [{ id: events[500].id }], hasMore: false });
  });

  test('pulls nothing after the last revision', async () => {
    await pushEvents(user, [EVENT]);
    const { cursor } = await pullEvents(user);

    expect(await pullEvents(user, cursor)).toEqual({ events: [], cursor, hasMore: false });
  });

  test('stores a tombstone without content', async () => {
    await pushEvents(user, [EVENT, { ...EVENT, deleted: true, editSequence: 2 }]);

    const { events } = await readAccountDocuments(user);

    expect(events).toMatchObject([{ id: EVENT.id, deleted: true }]);
    expect(JSON.stringify(events)).not.toMatch(/"(title|notes|date)"/);
  });

  test('keeps both of two simultaneous pushes of one event', async () => {
    await Promise.all(['A', 'B'].map(name => pushEvents(user, [{ ...EVENT, title: name }], name)));

    const { events } = await pullEvents(user);

    expect(events.map(({ title }) => title).sort()).toEqual(['A', 'B']);
    expect(events.map(({ syncState }) => syncState)).toEqual(['synced', 'conflict']);
  });

  test('rejects the 10,001st live event', async () => {
    await storeDocuments({ user: { ...fixture.user, liveEventCount: 9_999 }, events: [] });
    await pushEvents(user, [addEditFields()]);

    const { body } = await pushEvents(user, [EVENT]);

    expect(body.rejectedEvents).toEqual([
      { id: EVENT.id, code: 'accountFull', reason: expect.stringContaining('10,000') },
    ]);
    expect((await pullEvents(user)).events).toHaveLength(1);
  });
});

describe('stored documents', () => {
  test('the app reads the version 1 fixture', async () => {
    await storeDocuments(fixture);

    const { events } = parsePullResponse(await pullEvents(user));

    expect(events).toMatchObject([
      { title: 'Freny Mistry', syncState: 'conflict' },
      { title: 'ફ્રેની મિસ્ત્રી', rojIndex: 8, mahIndex: 6, observanceDateOverrides: { dasmu: '2010-02-02' } },
      { deleted: true },
    ]);
  });

  test('ignores an edit that the version 1 fixture has already handled', async () => {
    await storeDocuments(fixture);
    const { id, title } = fixture.events[1];

    const { body } = await pushEvents(user, [{ ...EVENT, id }], 'phone-a');

    expect(body.events).toMatchObject([{ title }]);
  });

  test('stores an edit of a version 1 document as version 2', async () => {
    await storeDocuments(fixture);
    const { id, revision } = fixture.events[1];

    await pushEvents(user, [{ ...EVENT, id, baseRevision: revision, editSequence: 2 }]);

    const { events } = await readAccountDocuments(user);
    expect(events.filter(({ schemaVersion }) => schemaVersion === 2)).toMatchObject([
      { id, title: EVENT.title },
    ]);
  });

  test('does not overwrite a document of a newer version', async () => {
    const documents = { user: fixture.user, events: [{ id: EVENT.id, schemaVersion: 3 }] };
    await storeDocuments(documents);

    expect((await pushEvents(user, [EVENT])).status).toBe(500);

    expect(await readAccountDocuments(user)).toEqual(documents);
  });
});

describe('invalid requests', () => {
  test.each([
    ['a GET', { method: 'GET' }, 405],
    ['truncated JSON', { text: '{"deviceId":' }, 400],
    ['a JSON null', { text: 'null' }, 400],
    ['a JSON array', { text: '[]' }, 400],
    ['a form', { contentType: 'application/x-www-form-urlencoded', text: 'deviceId=a' }, 400],
    ['a body of 6 MB', { text: JSON.stringify({ padding: 'x'.repeat(6_000_000) }) }, 413],
  ])('refuses %s', async (_, request, expectedStatus) => {
    const { status } = await sendRequest('pushEvents', { idToken: user.idToken, ...request });

    expect(status).toBe(expectedStatus);
  });

  test.each([
    ['pushEvents', { events: [] }, 'deviceId'],
    ['pushEvents', { deviceId: 7, events: [] }, 'deviceId'],
    ['pushEvents', { deviceId: 'a\nb', events: [] }, 'deviceId'],
    ['pushEvents', { deviceId: 'a', events: {} }, 'events'],
    ['pullEvents', {}, 'sinceRevision'],
    ['pullEvents', { sinceRevision: '0' }, 'sinceRevision'],
    ['pullEvents', { sinceRevision: -1 }, 'sinceRevision'],
    ['pullEvents', { sinceRevision: 1e300 }, 'sinceRevision'],
  ])('%s refuses %j and names %s', async (name, body, fieldName) => {
    expect(await callFunction(user, name, body)).toEqual({
      status: 400,
      body: { error: { code: 'invalid-request', message: expect.stringContaining(fieldName) } },
    });
  });

  test('refuses a batch of 201 events', async () => {
    const response = await pushEvents(user, buildSampleEvents(201).map(addEditFields));

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'too-many-events' } } });
  });

  test.each([
    [{ id: '../other' }, /id must be a UUID/],
    [{ date: '2023-02-29' }, /real date/],
    [{ title: 'x'.repeat(81) }, /80 characters/],
    [{ title: { text: 'x' } }, /^title must be of type string$/],
    [{ rojIndex: 31 }, /rojIndex/],
    [{ reminders: [0, 0] }, /different time/],
    [{ observanceDateOverrides: { role: '2024-01-01' } }, /remembrance date/],
    [{ updatedAt: '2024-02-30T00:00:00Z' }, /updatedAt/],
    [{ updatedAt: 1723696200000 }, /updatedAt/],
    [{ deleted: 'yes' }, /deleted/],
    [{ editSequence: 1.5 }, /editSequence/],
    [{ baseRevision: undefined }, /baseRevision/],
  ])('rejects an event with %j and stores the rest', async (fields, expectedReason) => {
    const invalidEvent = { ...addEditFields(), ...fields };

    const { body } = await pushEvents(user, [invalidEvent, EVENT]);

    expect(body).toMatchObject({
      events: [{ id: EVENT.id }],
      rejectedEvents: [{ id: invalidEvent.id, reason: expect.stringMatching(expectedReason) }],
    });
  });

  test('rejects items that are not objects', async () => {
    const { body } = await pushEvents(user, [null, 7, 'event', []]);

    expect(body.rejectedEvents).toEqual(
      Array(4).fill({ id: null, code: 'malformedEvent', reason: expect.stringMatching(/^event /) }),
    );
  });
});
