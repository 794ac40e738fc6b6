/**
 * Why a value or an event was refused. A schema uses the code as its yup message, and validation.json
 * has its sentence. The server sends codes and phones store them, so a code is never renamed or removed.
 */
export const VALIDATION_CODES = [
  'titleRequired',
  'titleTooLong',
  'notesTooLong',
  'dateRequired',
  'dateInvalid',
  'deathInFuture',
  'timeInvalid',
  'timeZoneUnknown',
  'parsiDayRequired',
  'monthlyRojRequired',
  'sunriseAnswerRequired',
  'observanceDateInvalid',
  'ceremonyDetailsInvalid',
  'placeTooLong',
  'nameTitleRequired',
  'firstNameRequired',
  'firstNameTooLong',
  'tooManyReminders',
  'duplicateReminders',
  'accountFull',
  'sharedListFull',
  'updateRequired',
  'prayerTextRequired',
  'prayerTextTooLong',
  'emailRequired',
  'emailIncomplete',
  'passwordRequired',
  'newPasswordRequired',
  'passwordTooShort',
  'displayNameRequired',
  'displayNameTooLong',
  'invitationCodeMalformed',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

export function isValidationCode(value: unknown): value is ValidationCode {
  return VALIDATION_CODES.some(code => code === value);
}
