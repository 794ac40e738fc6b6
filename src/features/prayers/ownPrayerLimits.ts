export const MAX_PRAYER_TEXT_LENGTH = 20_000;

/** The list is one stored value, which Android limits to 2 MB. A UTF-16 code unit takes at most 3 bytes. */
const MAX_LIST_JSON_LENGTH = 500_000;

export function canStoreOwnPrayers(ownPrayers: unknown): boolean {
  return JSON.stringify(ownPrayers ?? []).length <= MAX_LIST_JSON_LENGTH;
}
