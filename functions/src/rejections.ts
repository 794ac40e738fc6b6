import type { ValidationError } from 'yup';
import type { RejectedEvent } from '../../src/features/sync/protocol';
import { isValidationCode, type ValidationCode } from '../../src/features/validation/validationCodes';
import { formatValidationCode } from '../../src/features/validation/validationText';
import validation from '../../src/i18n/locales/en/validation.json';
import { createTranslator } from '../../src/i18n/translator';

const ENGLISH = createTranslator({ language: 'en', nameScript: 'english' }, { validation });

/** yup's own message for a wrong type repeats the value, which can be of any size. */
export function describeValidationError({ type, path, params, message }: ValidationError): string {
  return type === 'typeError' ? `${path || 'event'} must be of type ${params?.type}` : message;
}

export function buildRejectedEvent(id: string | null, code: ValidationCode): RejectedEvent {
  return { id, code, reason: formatValidationCode(code, ENGLISH) };
}

/** A rule that has no code of its own, such as the type of a field, is broken only by a faulty client. */
export function convertToRejectedEvent(id: string | null, error: ValidationError): RejectedEvent {
  return isValidationCode(error.message)
    ? buildRejectedEvent(id, error.message)
    : { id, code: 'malformedEvent', reason: describeValidationError(error) };
}
