import { convertToAsciiDigits } from '../text';

/** 32 characters, so each holds 5 bits. It omits 0, O, 1 and I. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const GROUP_LENGTH = 5;

const GROUP_PATTERN = `[${ALPHABET}]{${GROUP_LENGTH}}`;
const NORMALIZED_CODE_PATTERN = new RegExp(`^${GROUP_PATTERN}${GROUP_PATTERN}$`);
const FORMATTED_CODE_PATTERN = new RegExp(`\\b${GROUP_PATTERN}-${GROUP_PATTERN}\\b`, 'gi');

/** White space, the hyphen, and the invisible marks and dashes that keyboards and messaging apps insert. */
const SEPARATOR_PATTERN = /[\s\u200b-\u2015-]/g;

/** Returns a code of 50 bits, such as "K7QMX-4HT9B". `getRandomIndex` returns an integer below `length`. */
export function generateInvitationCode(getRandomIndex: (length: number) => number): string {
  const generateGroup = () =>
    Array.from({ length: GROUP_LENGTH }, () => ALPHABET.charAt(getRandomIndex(ALPHABET.length))).join('');
  return `${generateGroup()}-${generateGroup()}`;
}

export function normalizeInvitationCode(code: string): string {
  return convertToAsciiDigits(code).replace(SEPARATOR_PATTERN, '').toUpperCase();
}

/** Finds the code in a typed code or a pasted invitation, where it follows the sender's name. */
export function findInvitationCode(text: string): string | undefined {
  const code = normalizeInvitationCode(text.match(FORMATTED_CODE_PATTERN)?.at(-1) ?? text);
  return NORMALIZED_CODE_PATTERN.test(code) ? code : undefined;
}
