import { buildEvent } from '../../../dev/sampleEvents';
import { ENGLISH } from '../../../tests/support/translators';
import { buildDayAfterSunrise } from './deviceDay';
import { formatComingDates, formatFirstDaysNotice, formatFirstYearDates } from './remembranceMessages';

const OPTIONS = { hourFormat: '12h', t: ENGLISH };
const EVENT = buildEvent({
  type: 'remembrance',
  title: 'Homi',
  date: '2010-01-23',
  observanceDateOverrides: { dasmu: '2010-02-02' },
  ceremonyDetails: {
    paidust: { date: '2010-01-24', time: '08:30', place: 'Doongerwadi' },
    uthamna: { place: 'Bennett Bungli' },
    dasmu: { time: '10:00' },
  },
});

test('the notice has the first four days, with their times and places', () => {
  expect(formatFirstDaysNotice(EVENT, OPTIONS).split('\n\n')).toEqual([
    'Prayers for Homi\nDay of passing: Saturday, 23 January 2010\nRoj Dae-pa-Adar, Mah Shehrevar (Shenshai)',
    'Paidust: Sun, 24 Jan\n8:30\u00a0am · Doongerwadi',
    'Sarosh: Sun, 24 Jan\nEvening, as Aiwisruthrem Geh begins',
    'Uthamna: Mon, 25 Jan\nAfternoon, in Uzirin Geh\nBennett Bungli',
    'Sarosh: Mon, 25 Jan\nEvening, as Aiwisruthrem Geh begins',
    'Uthamna before dawn: Tue, 26 Jan\nMonday night after midnight, in Ushahin Geh',
    'Chaharum: Tue, 26 Jan\nFrom dawn, into Havan Geh',
  ]);
});

test('the notice names the event’s time zone after a time', () => {
  const notice = formatFirstDaysNotice({ ...EVENT, timeZone: 'Asia/Kolkata' }, OPTIONS);

  expect(notice).toContain('8:30\u00a0am India time · Doongerwadi');
});

describe('the first year’s dates', () => {
  const lines = formatFirstYearDates(EVENT, OPTIONS).split('\n');

  test('begin with Dasmu, on the family’s date and at its time', () => {
    expect(lines.slice(4, 7)).toEqual([
      'The first year',
      'Dasmu: Tue, 2 Feb 2010 (Roj Rashne, Mah Shehrevar)',
      '10:00\u00a0am',
    ]);
  });

  test('have nothing after Varsi', () => {
    expect(lines.filter(line => / 201[1-9] /.test(line)).map(line => line.split(':')[0])).toEqual([
      'Varsi Siroza',
      'Varsi',
    ]);
  });

  test('do not repeat the heading of the monthly Roj', () => {
    expect(lines[lines.indexOf('Monthly Roj') + 1]).toBe('Wed, 24 Mar 2010 (Roj Dae-pa-Adar, Mah Avan)');
  });

  test('end with the advice to ask the priest', () => {
    expect(lines.at(-1)).toBe(ENGLISH('remembrance.priestAdvice'));
  });
});

test('after the first year, the message begins with the next Baj', () => {
  const lines = formatComingDates(EVENT, buildDayAfterSunrise('2024-08-15', 'Asia/Kolkata'), OPTIONS).split(
    '\n',
  );

  expect(lines.slice(4, 6)).toEqual(['Yearly Baj', 'Sun, 19 Jan 2025 (Roj Dae-pa-Adar, Mah Shehrevar)']);
});
