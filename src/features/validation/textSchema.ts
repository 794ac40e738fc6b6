import { string } from 'yup';
import { countCharacters } from '../text';
import type { ValidationCode } from './validationCodes';

export function isWithinLength(text: string, maxLength: number): boolean {
  // A character is at most two UTF-16 code units, so longer text is refused without counting.
  return text.length <= 2 * maxLength && countCharacters(text) <= maxLength;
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
