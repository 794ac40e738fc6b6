import { countUtf8Bytes } from '../text';

export const MAX_PRAYER_TEXT_LENGTH = 20_000;

/** The list is one stored value, and Android cannot read a value over 2 MB. */
const MAX_LIST_BYTE_COUNT = 1_950_000;

export function canStoreOwnPrayers(ownPrayers: unknown): boolean {
  return countUtf8Bytes(JSON.stringify(ownPrayers ?? [])) <= MAX_LIST_BYTE_COUNT;
}
