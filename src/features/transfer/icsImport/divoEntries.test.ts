import { buildEvent } from '../../../../dev/sampleEvents';
import { buildPlan, importEvents } from '../../../../tests/support/importPlan';
import { buildIcs, finishJob, NOW_MS } from '../../../../tests/support/transfer';
import { ENGLISH } from '../../../../tests/support/translators';
import { RECKONINGS } from '../../../types/calendar';
import { listOccurrenceDates } from '../../events/recurrence';
import { buildEventCalendar } from '../icsExport/eventCalendar';

describe('an export of Divo that another app has written again', () => {
  const event = buildEvent({ date: '1980-07-16', isBeforeSunrise: true, repeat: 'yearlyGregorianAndParsi' });
  const exportedText = finishJob(buildEventCalendar([event], NOW_MS, ENGLISH, 'Asia/Kolkata')).text;
  const strippedText = exportedText.replaceAll('\r\n ', '').replace(/X-DIVO.*\r\n/g, '');

  test('adds nothing on the same phone', () => {
    expect(importEvents(strippedText, { existingEvents: [event] })).toEqual([]);
  });

  test.each(RECKONINGS)('keeps its dates on a phone set to %s', reckoning => {
    const range = { startDate: '2024-01-01', endDate: '2044-12-31' };

    const dates = importEvents(strippedText, { reckoning }).flatMap(part => listOccurrenceDates(part, range));

    expect(dates.sort()).toEqual(listOccurrenceDates(event, range));
  });

  test.each([
    ['SUMMARY:Rustom Kaka', { title: 'Rustom Kaka' }],
    ['SUMMARY:Rustom\r\nDESCRIPTION:Order sev', { notes: 'Order sev' }],
  ])('takes the text of %j, and not the embedded one', (lines, expectedText) => {
    const editedText = exportedText.replace('SUMMARY:Rustom', lines);

    expect(importEvents(editedText)[0]).toMatchObject(expectedText);
  });

  test('offers a date that was changed there to the phone that has the event', () => {
    const movedText = exportedText.replace('DTSTART;VALUE=DATE:19800716', 'DTSTART;VALUE=DATE:19800717');

    expect(buildPlan(movedText, { existingEvents: [event] }).differences).toMatchObject([
      { fileVersion: { id: event.id, date: '1980-07-17', repeat: 'yearlyGregorianAndParsi' } },
    ]);
  });

  test('adds a year that was moved there as a single event', () => {
    const movedYear = buildIcs([
      `UID:event.${event.id}.gregorian@divo`,
      'RECURRENCE-ID;VALUE=DATE:20250716',
      'DTSTART;VALUE=DATE:20250719',
      'SUMMARY:Dinner',
    ]);

    expect(importEvents(exportedText + movedYear)).toMatchObject([
      event,
      { date: '2025-07-19', repeat: 'none' },
    ]);
  });

  test('takes a date that was changed there, and not the embedded one', () => {
    const movedText = exportedText.replace('DTSTART;VALUE=DATE:19800716', 'DTSTART;VALUE=DATE:19800717');

    expect(importEvents(movedText)[0].date).toBe('1980-07-17');
  });
});
