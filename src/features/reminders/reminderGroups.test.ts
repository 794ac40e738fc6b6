import { buildEvent, buildSampleEvents } from '../../../dev/sampleEvents';
import { buildPlan, buildPlanWithNotice, expectFireTimes } from '../../../tests/support/reminderPlan';

const DEATH = { type: 'remembrance', date: '2024-08-15', reminders: [10_080, 780, 0] };

function listPayloadsAt(instant, ...events) {
  return buildPlan({ events })
    .filter(({ fireAtMs }) => fireAtMs === Date.parse(instant))
    .map(({ payload }) => payload);
}

function buildDeaths(eventCount) {
  return buildSampleEvents(eventCount).map(({ id }) => buildEvent({ ...DEATH, id }));
}

test('the reminders of one evening are one notification, with times and places', () => {
  const event = buildEvent({
    ...DEATH,
    ceremonyDetails: { uthamna: { time: '15:40', place: 'Doongerwadi' } },
  });

  expect(listPayloadsAt('2024-08-16T19:00+05:30', event)).toMatchObject([
    {
      body: 'Saturday, 17 August · 3:40\u00a0pm · Uthamna · Doongerwadi\nSaturday, 17 August · Sarosh\nRoj Ardibehesht, Mah Farvardin',
      url: `divo://event/${event.id}?observance=uthamna`,
    },
  ]);
});

test('the Uthamna before dawn precedes Chaharum, and has the Roj of the night', () => {
  const [{ body }] = listPayloadsAt('2024-08-17T19:00+05:30', buildEvent(DEATH));

  expect(body.split('\n')).toEqual([
    'Sunday, 18 August · Uthamna before dawn',
    'Roj Ardibehesht, Mah Farvardin',
    'Sunday, 18 August · Chaharum',
    'Roj Shehrevar, Mah Farvardin',
  ]);
});

test('a time of death is not given as the time of the Uthamna or Chaharum', () => {
  const lines = buildPlan({ events: [buildEvent({ ...DEATH, time: '23:00' })] }).flatMap(({ payload }) =>
    payload.body.split('\n'),
  );

  expect(lines).toEqual(
    expect.arrayContaining(['Saturday, 17 August · Uthamna', 'Sunday, 18 August · Chaharum']),
  );
});

test('two remembrances remind separately', () => {
  expect(listPayloadsAt('2024-08-16T19:00+05:30', ...buildDeaths(2))).toHaveLength(2);
});

test('a Paidust at 07:30 reminds the evening before, and not after it has begun', () => {
  const events = [
    buildEvent({
      ...DEATH,
      reminders: [0],
      ceremonyDetails: { paidust: { date: '2024-08-16', time: '07:30' } },
    }),
  ];

  expectFireTimes(
    buildPlan({ events }).filter(({ payload }) => payload.body.includes('Paidust')),
    ['2024-08-15T19:00+05:30'],
  );
});

test('grouped reminders still fill every slot', () => {
  expect(buildPlanWithNotice({ events: buildDeaths(8) })).toHaveLength(50);
});
