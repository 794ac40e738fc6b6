import { ENGLISH } from '../../../tests/support/translators';
import { VALIDATION_CODES } from './validationCodes';
import { formatValidationCode, formatValidationMessage } from './validationText';

test.each(VALIDATION_CODES)('formats %s as a sentence with no placeholder left', code => {
  expect(formatValidationCode(code, ENGLISH)).toMatch(/^[A-Z][^{}]+\.$/);
});

test.each([
  ['titleTooLong', 'Keep the title to 80 characters or fewer.'],
  ['notesTooLong', 'Keep the notes to 500 characters or fewer.'],
  ['tooManyReminders', 'Choose at most 3 reminders.'],
  ['accountFull', 'An account holds at most 10,000 events.'],
  ['passwordTooShort', 'Use at least 8 characters.'],
])('names the limit of %s', (code, expectedText) => {
  expect(formatValidationMessage(code, ENGLISH)).toBe(expectedText);
});

test('keeps a message that is not a code', () => {
  expect(formatValidationMessage('id must be a UUID', ENGLISH)).toBe('id must be a UUID');
});
