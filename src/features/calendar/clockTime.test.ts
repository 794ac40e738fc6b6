import { createTranslator } from '../../i18n/translator';
import { formatMinuteOfDay, parseMinuteOfDay } from './clockTime';

const GUJARATI_CLOCK = {
  afterMidnight: 'રાત્રે {{time}}',
  earlyMorning: 'વહેલી સવારે {{time}}',
  morning: 'સવારે {{time}}',
  afternoon: 'બપોરે {{time}}',
  evening: 'સાંજે {{time}}',
  night: 'રાત્રે {{time}}',
};

test.each([
  ['00:00', 'રાત્રે 12:00'],
  ['04:00', 'વહેલી સવારે 4:00'],
  ['06:00', 'સવારે 6:00'],
  ['12:00', 'બપોરે 12:00'],
  ['16:00', 'સાંજે 4:00'],
  ['20:00', 'રાત્રે 8:00'],
  ['23:59', 'રાત્રે 11:59'],
])('formats %s with the message for its part of the day', (time, expectedText) => {
  const t = createTranslator({ language: 'en', nameScript: 'english' }, { dates: { clock: GUJARATI_CLOCK } });

  expect(formatMinuteOfDay(parseMinuteOfDay(time), '12h', t)).toBe(expectedText);
});
