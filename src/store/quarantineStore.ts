import { createStore } from 'zustand/vanilla';
import { JOURNAL_KEY_PREFIX, type KeyValueStorage } from '../services/keyValueStorage';
import { LIST_NAMES } from '../types/localLists';
import { EVENT_KEY_PREFIX, SESSION_KEY } from './eventRecords';
import { QUARANTINE_KEY_PREFIX } from './recordStorage';
import { SETTINGS_KEY } from './settingsStore';

/** An empty record at this prefix plus a quarantine key means that the user has seen the report. */
const REPORTED_KEY_PREFIX = 'reported:';

/**
 * Counts the quarantined records of the user's own data that have not been reported. The count comes
 * from storage, because a headless task may have quarantined them in another process.
 */
export function createQuarantineStore(storage: KeyValueStorage) {
  const { setState, ...store } = createStore(() => ({
    eventCount: 0,
    includesJournal: false,
    includesSession: false,
    includesSettings: false,
    includesList: false,
  }));
  let unreportedKeys: string[] = [];

  async function loadState(): Promise<void> {
    const keys = await storage.getAllKeys();
    unreportedKeys = keys.filter(
      key => key.startsWith(QUARANTINE_KEY_PREFIX) && !keys.includes(REPORTED_KEY_PREFIX + key),
    );
    const countKeys = (prefix: string) =>
      unreportedKeys.filter(key => key.startsWith(QUARANTINE_KEY_PREFIX + prefix)).length;
    setState({
      eventCount: countKeys(EVENT_KEY_PREFIX),
      includesJournal: countKeys(JOURNAL_KEY_PREFIX) > 0,
      includesSession: countKeys(SESSION_KEY) > 0,
      includesSettings: countKeys(SETTINGS_KEY) > 0,
      includesList: LIST_NAMES.some(name => countKeys(name) > 0),
    });
  }

  async function acknowledgeReport(): Promise<void> {
    setState(store.getInitialState());
    await storage.setMany(Object.fromEntries(unreportedKeys.map(key => [REPORTED_KEY_PREFIX + key, ''])));
  }

  /** Erases every quarantined record, because unreadable text has no reliable owner. */
  async function eraseRecords(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter(
      key => key.startsWith(QUARANTINE_KEY_PREFIX) || key.startsWith(REPORTED_KEY_PREFIX),
    );
    if (keys.length > 0) {
      await storage.removeMany(keys);
    }
    setState(store.getInitialState());
  }

  return { ...store, loadState, acknowledgeReport, eraseRecords };
}
