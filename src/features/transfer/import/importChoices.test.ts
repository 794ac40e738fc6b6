import fc from 'fast-check';
import { importEvents } from '../../../../tests/support/importPlan';
import { eventArbitrary } from '../../../../tests/support/transfer';
import { EVENT_TYPES } from '../../../types/event';
import { parseEventContent } from '../../events/eventSchema';
import { applyCorrection, isValidCorrection, listChosenEvents } from './importChoices';

const TODAY = '2024-08-15';

const correctionArbitrary = fc.record({
  type: fc.constantFrom(...EVENT_TYPES),
  year: fc.option(fc.integer({ min: 1690, max: 2030 })),
  isBeforeSunrise: fc.boolean(),
  hasRojRepeat: fc.boolean(),
});

test('an event stays valid after the choices of the preview', () => {
  fc.assert(
    fc.property(eventArbitrary, correctionArbitrary, (event, correction) => {
      const choices = {
        selectedIds: new Set([event.id]),
        correctionsById: new Map(isValidCorrection(event, correction, TODAY) ? [[event.id, correction]] : []),
        addsRojBirthdays: true,
        addsReminders: true,
      };

      const { newEvents } = listChosenEvents({ additions: [{ event }] }, choices, {
        today: TODAY,
        defaultReminderMinutes: 780,
      });

      expect([parseEventContent(newEvents[0])]).toEqual(newEvents);
    }),
    { seed: 1394 },
  );
});

test.each([
  [
    { type: 'birthday', year: 2023 },
    { date: '2023-08-16', isYearKnown: true, rojIndex: 1, mahIndex: 1 },
  ],
  [
    { type: 'remembrance', year: 2023, isBeforeSunrise: true },
    { repeat: 'yearlyParsi', gathaIndex: 5 },
  ],
  [
    { type: 'remembrance', year: null },
    { repeat: 'yearlyGregorian', isYearKnown: false, rojIndex: null },
  ],
])('applies the correction %j to a birthday with no year', (correction, expectedFields) => {
  const [event] = importEvents('Name,Born\nAva,16 August');

  expect(applyCorrection(event, { isBeforeSunrise: false, ...correction }, TODAY)).toMatchObject(
    expectedFields,
  );
});

test('29 February cannot be corrected to a year that lacks it', () => {
  const [event] = importEvents('Name,Born\nAva,29 February');

  expect(isValidCorrection(event, { type: 'birthday', year: 1961 }, TODAY)).toBe(false);
});
