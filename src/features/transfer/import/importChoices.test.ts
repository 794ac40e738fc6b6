import fc from 'fast-check';
import { eventArbitrary } from '../../../../tests/support/transfer';
import { parseEventContent } from '../../events/eventSchema';
import { applyImportChoices, canAddRojRepeat } from './importChoices';

test('an event stays valid after the choices of the preview', () => {
  fc.assert(
    fc.property(eventArbitrary, fc.constantFrom(0, 780, 10_080), (event, defaultReminderMinutes) => {
      const choices = {
        rojRepeatIds: new Set(canAddRojRepeat(event) ? [event.id] : []),
        defaultReminderIds: new Set([event.id]),
      };

      const extendedEvent = applyImportChoices(event, choices, defaultReminderMinutes);

      expect(parseEventContent(extendedEvent)).toEqual(extendedEvent);
    }),
  );
});
