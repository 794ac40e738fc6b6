import { buildEvent } from '../../../dev/sampleEvents';
import { buildDayAfterSunrise } from '../events/deviceDay';
import { sortByName, sortByNextDate } from './eventOrder';

const DAY = buildDayAfterSunrise('2024-08-15', 'Asia/Kolkata');

function listTitles(events) {
  return events.map(({ title }) => title);
}

test('sorts by name, whatever the letter case or accents', () => {
  const events = ['રુસ્તમ', 'Zarin', 'Érach', 'freny'].map(title => buildEvent({ title }));

  expect(listTitles(sortByName(events))).toEqual(['Érach', 'freny', 'Zarin', 'રુસ્તમ']);
});

test('sorts by the next date of either calendar, with past events last', () => {
  const events = [
    buildEvent({ title: 'Past', date: '2024-08-14', repeat: 'none' }),
    buildEvent({ title: 'Distant', date: '2030-01-01', repeat: 'none' }),
    buildEvent({ title: 'By date', date: '1964-08-25', repeat: 'yearlyGregorian' }),
    buildEvent({ title: 'By Roj', date: '1964-09-03', repeat: 'yearlyGregorianAndParsi' }),
  ];

  expect(listTitles(sortByNextDate(events, DAY))).toEqual(['By Roj', 'By date', 'Distant', 'Past']);
});
