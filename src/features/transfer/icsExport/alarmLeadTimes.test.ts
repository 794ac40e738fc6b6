import { buildEvent } from '../../../../dev/sampleEvents';
import { finishJob, NOW_MS, parseVevents } from '../../../../tests/support/transfer';
import { ENGLISH } from '../../../../tests/support/translators';
import { buildEventCalendar } from './eventCalendar';

const REMEMBRANCE = { type: 'remembrance', date: '2024-08-15', reminders: [1440, 0] };

function listTriggers(overrides, seriesKey, deviceTimeZone = 'Asia/Kolkata') {
  const { text } = finishJob(buildEventCalendar([buildEvent(overrides)], NOW_MS, ENGLISH, deviceTimeZone));
  const { component } = parseVevents(text).find(({ uid }) => uid.endsWith(`.${seriesKey}@divo`));
  return component
    .getAllSubcomponents('valarm')
    .map(alarm => alarm.getFirstPropertyValue('trigger').toString());
}

describe('a ceremony at dawn', () => {
  test.each([
    ['chaharum', null, ['-PT16H', '-PT5H']],
    ['chaharum', '16:00', ['-PT16H', '-PT5H']],
    ['dawnUthamna', null, ['-PT16H', '-PT5H']],
  ])(
    '(%s, with the event time %s) has its last alarm at 19:00 the day before',
    (seriesKey, time, expectedTriggers) => {
      const ceremonyDetails = { dawnUthamna: { place: 'Agiary' } };

      expect(listTriggers({ ...REMEMBRANCE, time, ceremonyDetails }, seriesKey)).toEqual(expectedTriggers);
    },
  );

  test('with its own time counts back from that time', () => {
    const overrides = { ...REMEMBRANCE, reminders: [0], ceremonyDetails: { dawnUthamna: { time: '03:40' } } };

    expect(listTriggers(overrides, 'dawnUthamna')).toEqual(['-PT8H40M']);
  });

  test('has no alarm when its event has no reminder', () => {
    expect(listTriggers({ ...REMEMBRANCE, reminders: [] }, 'chaharum')).toEqual([]);
  });
});

test.each([
  ['03:00', null, ['-PT8H']],
  ['23:00', null, ['-PT4H']],
  ['12:00', null, ['-PT1H', 'PT0S']],
  ['12:00', 'Asia/Kolkata', ['-PT7H30M']],
])(
  'a birth at %s in the zone %s has its alarms in waking hours in Toronto',
  (time, timeZone, expectedTriggers) => {
    const overrides = { date: '2020-08-20', repeat: 'yearlyGregorian', time, timeZone, reminders: [60, 0] };

    expect(listTriggers(overrides, 'gregorian', 'America/Toronto')).toEqual(expectedTriggers);
  },
);

test('a ceremony at 15:40 in London has its alarm at 19:00 the evening before in India', () => {
  const overrides = {
    ...REMEMBRANCE,
    reminders: [780],
    timeZone: 'Europe/London',
    ceremonyDetails: { uthamna: { time: '15:40' } },
  };

  expect(listTriggers(overrides, 'uthamna')).toEqual(['-P1DT1H10M']);
});
