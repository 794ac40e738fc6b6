import fc from 'fast-check';
import Papa from 'papaparse';
import { buildEvent } from '../../../../dev/sampleEvents';
import { buildPlan, importEvents } from '../../../../tests/support/importPlan';
import { eventArbitrary, finishJob } from '../../../../tests/support/transfer';
import { cleanCell } from './cellText';
import { buildEventCsv } from './csvExport';

const FORMULAS = ['=1+1', '+91 5550100', '-2', '@SUM(A1)', "'=1"];

function exportEvent(event) {
  return finishJob(buildEventCsv([event]));
}

test('another phone imports the exported event, apart from invisible characters in its notes', () => {
  fc.assert(
    fc.property(
      eventArbitrary.filter(({ title }) => cleanCell(title) !== ''),
      event => {
        expect(importEvents(exportEvent(event), { reckoning: 'kadmi' })).toEqual([
          { ...event, notes: cleanCell(event.notes) },
        ]);
      },
    ),
    { seed: 1394 },
  );
});

test.each([...FORMULAS, '\t=1', '\r=1', '=1\n+1'])(
  'writes no cell that can run as a formula for %j',
  text => {
    const cells = Papa.parse(exportEvent(buildEvent({ title: text, notes: text }))).data.flat();

    expect(cells.filter(cell => /^[\s=+\-@]/.test(cell))).toEqual([]);
  },
);

test.each(['Name', 'Name of the baby'])('imports an event titled %j, which resembles a header', title => {
  const event = buildEvent({ title, type: 'birthday' });

  expect(importEvents(exportEvent(event))).toEqual([event]);
});

test.each([...FORMULAS, '"', '1. Soli', '-'])('imports the text %j unchanged', text => {
  const event = buildEvent({ title: text, notes: text });

  expect(importEvents(exportEvent(event))).toEqual([event]);
});

test('imports the same event after a spreadsheet app has reformatted its date', () => {
  const event = buildEvent({ reminders: [60] });

  expect(importEvents(exportEvent(event).replace('1964-08-20', '8/20/64'))).toEqual([event]);
});

test('offers a date that was corrected in the spreadsheet, with its own Roj', () => {
  const event = buildEvent();
  const text = exportEvent(event).replace('1964-08-20', '1964-08-21');

  expect(buildPlan(text, { existingEvents: [event] }).differences[0].fileVersion).toEqual(
    buildEvent({ id: event.id, date: '1964-08-21' }),
  );
});

test('a row that was copied for another person is a new event', () => {
  const event = buildEvent();

  expect(
    importEvents(exportEvent(event).replace('Rustom', 'Mani'), { existingEvents: [event] }),
  ).toMatchObject([{ title: 'Mani' }]);
});
