import { string } from 'yup';
import { countCharacters } from '../text';
import type { ValidationCode } from './validationCodes';

export function isWithinLength(text: string, maxLength: number): boolean {
  // A character is one or two UTF-16 code units, so only text between those bounds is counted.
  return text.length <= maxLength || (text.length <= 2 * maxLength && countCharacters(text) <= maxLength);
}

export function buildTextSchema(maxLength: number, tooLongCode: ValidationCode) {
  return string()
    .defined()
    .test({
      name: 'maxLength',
      message: tooLongCode,
      skipAbsent: true,
      test: text => isWithinLength(text, maxLength),
    });
}
