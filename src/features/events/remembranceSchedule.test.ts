import { buildEvent } from '../../../dev/sampleEvents';
import { ENGLISH } from '../../../tests/support/translators';
import { buildSchedule, formatScheduleText } from './remembranceSchedule';

const EVENT = buildEvent({ type: 'remembrance', title: 'Homi', date: '2010-01-23' });

function countBySection(event, today) {
  return buildSchedule(event, today).map(
    ({ id, observances }) => `${ENGLISH(`remembrance.sections.${id}`)}: ${observances.length}`,
  );
}

test('starts with the ceremonies during the first year', () => {
  expect(countBySection(EVENT, '2010-01-24')).toEqual([
    'The first year: 9',
    'Monthly Roj: 9',
    'Yearly Baj: 5',
  ]);
});

test('starts with the Baj after the first year', () => {
  expect(countBySection(EVENT, '2024-08-15')).toEqual(['Yearly Baj: 5', 'The first year: 9']);
});

test('has no first year when the year of death is not known', () => {
  const event = { ...EVENT, isYearKnown: false, repeat: 'monthlyRoj' };

  expect(countBySection(event, '2024-08-15')).toEqual(['Yearly Baj: 5', 'Monthly Roj: 11']);
});

test.each(['2015-01-19', '2095-01-19'])('still lists the next Baj after it is moved to %s', date => {
  const [yearly] = buildSchedule(
    { ...EVENT, observanceDateOverrides: { 'baj-2025-01-19': date } },
    '2024-08-15',
  );

  expect(yearly.observances).toContainEqual({ id: 'baj-2025-01-19', date, customaryDate: '2025-01-19' });
});

test('formats the death, each ceremony with the family’s date, and the advice', () => {
  const event = { ...EVENT, observanceDateOverrides: { dasmu: '2010-02-02' } };

  const lines = formatScheduleText(event, '2010-01-24', ENGLISH).split('\n');

  expect(lines.slice(0, 8)).toEqual([
    'Remembrance days: Homi',
    'Day of passing: Saturday, 23 January 2010',
    'Roj Dae-pa-Adar, Mah Shehrevar (Shenshai)',
    '',
    'The first year',
    'Uthamna: Mon, 25 Jan 2010 (Roj Avan, Mah Shehrevar). In the afternoon, and again that night before dawn.',
    'Chaharum: Tue, 26 Jan 2010 (Roj Khorshed, Mah Shehrevar). From dawn.',
    'Dasmu: Tue, 2 Feb 2010 (Roj Rashne, Mah Shehrevar)',
  ]);
  expect(lines.at(-1)).toBe(ENGLISH('remembrance.priestAdvice'));
});

test('lists no Siroza before the death when Masiso is moved to the day of death', () => {
  const [firstYear] = buildSchedule(
    { ...EVENT, observanceDateOverrides: { masiso: EVENT.date } },
    EVENT.date,
  );

  expect(firstYear.observances.filter(({ date }) => date < EVENT.date)).toEqual([]);
});
