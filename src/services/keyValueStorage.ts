/** The subset of AsyncStorage that Divo uses. `setMany` is atomic, and each call rejects on failure. */
export type KeyValueStorage = {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
};

/** `getAllKeys` lists a key with this prefix only for an unreadable part of a large write. */
export const JOURNAL_KEY_PREFIX = 'journal:v1:';
