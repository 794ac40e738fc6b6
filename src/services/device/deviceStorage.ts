import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';
import { JOURNAL_KEY_PREFIX, type KeyValueStorage } from '../keyValueStorage';
import { splitByValueLimit } from '../storageLimits';

/** The entries of each journal record, by its key. */
type Journal = Map<string, Record<string, string>>;

/** The library binds one SQL variable for each key, and SQLite accepts only 999 before Android 12. */
const BATCH_SIZE = 250;

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

async function readJournal(database: KeyValueStorage): Promise<Journal> {
  const journalKeys = (await database.getAllKeys()).filter(key => key.startsWith(JOURNAL_KEY_PREFIX));
  const journal: Journal = new Map();
  for (const key of journalKeys) {
    const texts = await database.getMany([key]);
    try {
      journal.set(key, Object.fromEntries(JSON.parse(texts[key] ?? '[]')));
    } catch {
      // An unreadable record stays visible under its own key, and the store quarantines it.
    }
  }
  return journal;
}

/**
 * A write of several batches stays atomic: it is committed as journal records, in one call. Reads
 * include the journal, so they work on a full disk, and the next write replays it.
 */
export function createDeviceStorage(): KeyValueStorage {
  // A named database has atomic multi-key writes and no 6 MB limit, unlike the library's default export.
  const database = createAsyncStorage('divo');
  let journalRead: Promise<Journal> | undefined;
  let replay: Promise<void> | undefined;

  function getJournal(): Promise<Journal> {
    journalRead ??= readJournal(database).catch(error => {
      journalRead = undefined;
      throw error;
    });
    return journalRead;
  }

  /** Moves the entries of each journal record to their own keys. An interrupted call can be repeated. */
  async function replayJournal(): Promise<void> {
    const journal = await getJournal();
    for (const [journalKey, entries] of journal) {
      await database.setMany(entries);
      await database.removeMany([journalKey]);
      journal.delete(journalKey);
    }
  }

  /** Concurrent writes share one replay, since a second one could overwrite the first write. */
  function ensureJournalReplayed(): Promise<void> {
    replay ??= replayJournal().finally(() => {
      replay = undefined;
    });
    return replay;
  }

  return {
    async getAllKeys() {
      const journal = new Map(await getJournal());
      const storedKeys = (await database.getAllKeys()).filter(key => !journal.has(key));
      return [...new Set([...storedKeys, ...[...journal.values()].flatMap(Object.keys)])];
    },
    async getMany(keys) {
      const journalEntries = Object.assign({}, ...(await getJournal()).values());
      const results = await Promise.all(splitIntoBatches(keys).map(batch => database.getMany(batch)));
      const newerEntries = keys.filter(key => key in journalEntries).map(key => [key, journalEntries[key]]);
      return Object.assign({}, ...results, Object.fromEntries(newerEntries));
    },
    async setMany(entries) {
      await ensureJournalReplayed();
      const batches = splitIntoBatches(Object.entries(entries));
      if (batches.length <= 1) {
        await database.setMany(entries);
        return;
      }
      const records = batches
        .flatMap(splitByValueLimit)
        .map(batch => [JOURNAL_KEY_PREFIX + createUuid(), JSON.stringify(batch)]);
      await database.setMany(Object.fromEntries(records));
      journalRead = undefined;
    },
    async removeMany(keys) {
      await ensureJournalReplayed();
      for (const batch of splitIntoBatches(keys)) {
        await database.removeMany(batch);
      }
    },
  };
}
