import { buildEvent } from '../../../dev/sampleEvents';
import { buildDayAfterSunrise, buildDayBeforeSunrise } from './deviceDay';
import { listFirstYearCeremonies } from './remembrance';
import { buildSchedule } from './remembranceSchedule';

const EVENT = buildEvent({ type: 'remembrance', title: 'Homi', date: '2010-01-23' });

function listSections(event, today) {
  const { topSection, laterSections, pastSection } = buildSchedule(
    event,
    buildDayAfterSunrise(today, 'Asia/Kolkata'),
  );
  return [topSection, ...laterSections, pastSection];
}

function countBySection(event, today) {
  return listSections(event, today).map(({ id, observances }) => `${id} ${observances.length}`);
}

test.each([
  ['2010-01-23', ['firstDays 6', 'firstYear 7', 'monthlyRoj 9', 'yearlyBaj 5', 'past 0']],
  ['2010-01-26', ['firstDays 6', 'firstYear 7', 'monthlyRoj 9', 'yearlyBaj 5', 'past 0']],
  ['2010-01-27', ['next 1', 'firstYear 6', 'monthlyRoj 9', 'yearlyBaj 5', 'past 6']],
  ['2010-04-01', ['next 1', 'firstYear 4', 'monthlyRoj 7', 'yearlyBaj 5', 'past 10']],
  ['2024-08-15', ['next 1', 'yearlyBaj 4', 'past 14']],
])('on %s the sections are %j', (today, expected) => {
  expect(countBySection(EVENT, today)).toEqual(expected);
});

test('has no first year when the year of death is not known', () => {
  const event = { ...EVENT, isYearKnown: false, repeat: 'monthlyRoj' };

  expect(countBySection(event, '2024-08-15')).toEqual(['next 1', 'monthlyRoj 10', 'yearlyBaj 5', 'past 12']);
});

test.each([
  ['before', buildDayBeforeSunrise, ['dawnUthamna', 'chaharum']],
  ['after', buildDayAfterSunrise, ['chaharum']],
])('%s sunrise on the fourth date, the next ceremonies follow the Roj', (_, buildDay, expectedIds) => {
  expect(buildSchedule(EVENT, buildDay('2010-01-26', 'Asia/Kolkata')).nextIds).toEqual(expectedIds);
});

test.each(['2015-01-19', '2095-01-19'])('still lists the next Baj after it is moved to %s', date => {
  const sections = listSections(
    { ...EVENT, observanceDateOverrides: { 'baj-2025-01-19': date } },
    '2024-08-15',
  );

  expect(sections.flatMap(({ observances }) => observances)).toContainEqual({
    id: 'baj-2025-01-19',
    date,
    customaryDate: '2025-01-19',
  });
});

test('lists no Siroza before the death when Masiso is moved to the day of death', () => {
  const ceremonies = listFirstYearCeremonies({ ...EVENT, observanceDateOverrides: { masiso: EVENT.date } });

  expect(ceremonies.filter(({ date }) => date < EVENT.date)).toEqual([]);
});
