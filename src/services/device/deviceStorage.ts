import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';
import type { KeyValueStorage } from '../keyValueStorage';

/**
 * The library binds one SQL variable for each key, and SQLite accepts only 999 before Android 12. This
 * size also keeps a journal record of the largest events under Android's limit of 2 MB for one value.
 */
const BATCH_SIZE = 250;
const JOURNAL_KEY_PREFIX = 'journal:v1:';

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Moves the entries of each journal record to their own keys. An interrupted call can be repeated. */
async function replayJournal(database: KeyValueStorage): Promise<void> {
  const journalKeys = (await database.getAllKeys()).filter(key => key.startsWith(JOURNAL_KEY_PREFIX));
  for (const key of journalKeys) {
    const texts = await database.getMany([key]);
    await database.setMany(Object.fromEntries(JSON.parse(texts[key] ?? '[]')));
    await database.removeMany([key]);
  }
}

/**
 * A write of several batches stays atomic: it is committed as one journal record for each batch, and
 * the journal is replayed before the next operation.
 */
export function createDeviceStorage(): KeyValueStorage {
  // A named database has atomic multi-key writes and no 6 MB limit, unlike the library's default export.
  const database = createAsyncStorage('divo');
  let replay: Promise<void> | undefined;

  function ensureJournalReplayed(): Promise<void> {
    replay ??= replayJournal(database).catch(error => {
      replay = undefined;
      throw error;
    });
    return replay;
  }

  return {
    async getAllKeys() {
      await ensureJournalReplayed();
      return database.getAllKeys();
    },
    async getMany(keys) {
      await ensureJournalReplayed();
      const results = await Promise.all(splitIntoBatches(keys).map(batch => database.getMany(batch)));
      return Object.assign({}, ...results);
    },
    async setMany(entries) {
      await ensureJournalReplayed();
      const batches = splitIntoBatches(Object.entries(entries));
      if (batches.length <= 1) {
        await database.setMany(entries);
        return;
      }
      const journal = batches.map(batch => [JOURNAL_KEY_PREFIX + createUuid(), JSON.stringify(batch)]);
      await database.setMany(Object.fromEntries(journal));
      replay = undefined;
    },
    async removeMany(keys) {
      await ensureJournalReplayed();
      for (const batch of splitIntoBatches(keys)) {
        await database.removeMany(batch);
      }
    },
  };
}
