import type { Translator } from '../../i18n/translator';
import {
  MAX_EVENT_COUNT,
  MAX_NOTES_LENGTH,
  MAX_PLACE_LENGTH,
  MAX_REMINDER_COUNT,
  MAX_TITLE_LENGTH,
} from '../events/eventLimits';
import { MAX_DISPLAY_NAME_LENGTH, MAX_SHARED_EVENT_COUNT } from '../family/familyLimits';
import { MAX_FIRST_NAME_LENGTH } from '../naamgrahan/naamgrahanLimits';
import { MAX_PRAYER_TEXT_LENGTH } from '../prayers/ownPrayerLimits';
import { MIN_PASSWORD_LENGTH } from '../sync/credentialSchemas';
import { isValidationCode, type ValidationCode } from './validationCodes';

/** The limit that each message names. */
const MESSAGE_VALUES: Partial<Record<ValidationCode, { count: number }>> = {
  titleTooLong: { count: MAX_TITLE_LENGTH },
  notesTooLong: { count: MAX_NOTES_LENGTH },
  placeTooLong: { count: MAX_PLACE_LENGTH },
  firstNameTooLong: { count: MAX_FIRST_NAME_LENGTH },
  tooManyReminders: { count: MAX_REMINDER_COUNT },
  accountFull: { count: MAX_EVENT_COUNT },
  sharedListFull: { count: MAX_SHARED_EVENT_COUNT },
  displayNameTooLong: { count: MAX_DISPLAY_NAME_LENGTH },
  prayerTextTooLong: { count: MAX_PRAYER_TEXT_LENGTH },
  passwordTooShort: { count: MIN_PASSWORD_LENGTH },
};

export function formatValidationCode(code: ValidationCode, t: Translator): string {
  return t(`validation.${code}`, MESSAGE_VALUES[code]);
}

/** Translates the `message` of a yup error. A rule that no form can break has no code, and keeps yup's text. */
export function formatValidationMessage(message: string, t: Translator): string {
  return isValidationCode(message) ? formatValidationCode(message, t) : message;
}
