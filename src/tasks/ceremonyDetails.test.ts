// A remembrance's times and places on each way out of a phone and back in.
import { buildEvent } from '../../dev/sampleEvents';
import { TEST_LOGIN } from '../../dev/testLogin';
import {
  createBackend,
  createPhone,
  createPhonePair,
  listServerRecords,
  syncInOrder,
} from '../../tests/support/syncPhone';
import { buildPlan } from '../../tests/support/importPlan';
import { expandIcs, finishJob, readFixture } from '../../tests/support/transfer';
import { listOccurrenceDates } from '../features/events/recurrence';
import { parseBackup } from '../features/transfer/backup/backupFile';
import { buildExportFile } from './exportFiles';

const CONTROL = { signal: new AbortController().signal, onProgress() {} };
const EVENT = buildEvent({
  type: 'remembrance',
  title: 'Homi',
  date: '2024-08-15',
  reminders: [780],
  ceremonyDetails: {
    paidust: { date: '2024-08-16', time: '08:30', place: 'ડુંગરવાડી, Bungli; 5' },
    'baj-2028-08-14': { time: '10:00' },
  },
});

async function exportEvent(kind) {
  const phone = await createPhone(createBackend());
  await phone.saveEvent(EVENT);
  return (await buildExportFile(phone, kind, CONTROL)).text;
}

test('a version 1 remembrance keeps every date that it had, and gains one for Sarosh', () => {
  // The output of `listOccurrenceDates` in the release that wrote the fixture.
  const version1Dates = `2010-01-23 2010-01-25 2010-01-26 2010-02-01 2010-02-21 2010-02-22 2010-03-24
    2010-04-23 2010-05-23 2010-06-22 2010-07-21 2010-07-22 2010-08-26 2010-09-25 2010-10-25 2010-11-24
    2010-12-24 2011-01-22 2011-01-23 2012-01-23`.split(/\s+/);
  const { events } = finishJob(parseBackup(readFixture('backup-v1.json')));
  const event = events.find(({ type }) => type === 'remembrance');

  const dates = listOccurrenceDates(event, { startDate: '2010-01-01', endDate: '2012-12-31' });

  expect(dates).toEqual([...version1Dates, '2010-01-24'].sort());
});

describe('sync', () => {
  test('brings them to another phone', async () => {
    const { phoneB } = await createPhonePair([EVENT]);

    expect(phoneB.getState().events[0].ceremonyDetails).toEqual(EVENT.ceremonyDetails);
  });

  test('keeps them after a push from a version 1 phone', async () => {
    const { backend, phoneA } = await createPhonePair([EVENT]);
    const [{ ceremonyDetails, isTempleSalgreh, isShared, revision, ...version1Event }] =
      listServerRecords(backend);
    const events = [{ ...version1Event, title: 'Papa', baseRevision: revision, editSequence: 1 }];

    await backend.handleRequest(backend.usersByEmail.get(TEST_LOGIN.email), 'pushEvents', {
      deviceId: 'version-1',
      events,
    });
    await phoneA.runSync();

    expect(phoneA.getState().events).toMatchObject([
      { title: 'Papa', ceremonyDetails: EVENT.ceremonyDetails },
    ]);
  });

  test('brings their removal to another phone', async () => {
    const { phoneA, phoneB } = await createPhonePair([EVENT]);

    await phoneA.saveEvent({ ...EVENT, ceremonyDetails: {} });
    await syncInOrder(phoneA, phoneB);

    expect(phoneB.getState().events[0].ceremonyDetails).toEqual({});
  });
});

test('a backup holds them', async () => {
  const { events } = finishJob(parseBackup(await exportEvent('backup')));

  expect(events[0].ceremonyDetails).toEqual(EVENT.ceremonyDetails);
});

describe('an exported calendar', () => {
  async function listInstances(summary) {
    return expandIcs(await exportEvent('events'), '2029-12-31').filter(
      instance => instance.summary === summary,
    );
  }

  test('imports with them', async () => {
    const { additions } = buildPlan(await exportEvent('events'));

    expect(additions.map(({ event }) => event.ceremonyDetails)).toEqual([EVENT.ceremonyDetails]);
  });

  test('gives other apps the time and place', async () => {
    const [{ start, vevent }] = await listInstances('Homi (Paidust)');

    expect([start.toString(), vevent.location]).toEqual(['2024-08-16T08:30:00', 'ડુંગરવાડી, Bungli; 5']);
  });

  test('keeps the alarm of a timed ceremony at 19:00 the evening before', async () => {
    const [{ vevent }] = await listInstances('Homi (Paidust)');

    expect(vevent.component.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger').toString()).toBe(
      '-PT13H30M',
    );
  });

  test('gives a time to only the Baj that has one', async () => {
    expect((await listInstances('Homi (Baj)')).map(({ start }) => start.toString())).toEqual([
      '2026-08-15',
      '2027-08-15',
      '2028-08-14T10:00:00',
      '2029-08-14',
    ]);
  });
});
