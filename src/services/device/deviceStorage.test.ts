import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createDeviceStorage } from './deviceStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

const KEYS = Array.from({ length: 2000 }, (_, index) => `event:${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

let database;
let remainingWriteCount;

/** Applies the limit of SQLite before Android 12. */
function assertVariableCount(keys) {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
}

beforeEach(() => {
  database = createFakeStorage();
  remainingWriteCount = Infinity;
  createAsyncStorage.mockReturnValue({
    getAllKeys: database.getAllKeys,
    async getMany(keys) {
      assertVariableCount(keys);
      return database.getMany(keys);
    },
    async setMany(entries) {
      assertVariableCount(Object.keys(entries));
      if (remainingWriteCount === 0) {
        throw new Error('database or disk is full');
      }
      remainingWriteCount -= 1;
      await database.setMany(entries);
    },
    async removeMany(keys) {
      assertVariableCount(keys);
      await database.removeMany(keys);
    },
  });
});

test('reads more keys than one SQL statement accepts', async () => {
  await database.setMany(ENTRIES);

  expect(await createDeviceStorage().getMany(KEYS)).toEqual(ENTRIES);
});

test('removes more keys than one SQL statement accepts', async () => {
  await database.setMany(ENTRIES);

  await createDeviceStorage().removeMany(KEYS);

  expect(database.entries.size).toBe(0);
});

test('lists only the written keys after a large write', async () => {
  const storage = createDeviceStorage();

  await storage.setMany(ENTRIES);

  expect(await storage.getAllKeys()).toEqual(KEYS);
});

test('journals a large write of long values in records that Android can read', async () => {
  const longEntries = KEYS.slice(0, 300).map(key => [key, 'ક'.repeat(5000)]);

  await createDeviceStorage().setMany(Object.fromEntries(longEntries));

  const byteCounts = [...database.entries.values()].map(text => Buffer.byteLength(text));
  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
});

test('keeps a value that is written after a large write', async () => {
  const storage = createDeviceStorage();
  await storage.setMany(ENTRIES);

  await storage.setMany({ 'event:7': 'edited' });

  expect(await createDeviceStorage().getMany(['event:7'])).toEqual({ 'event:7': 'edited' });
});

describe('when the disk becomes full during the replay of a large write', () => {
  let storage;

  beforeEach(async () => {
    storage = createDeviceStorage();
    remainingWriteCount = 3;
    await storage.setMany(ENTRIES);
    await Promise.allSettled([storage.setMany({ settings: 'refused' })]);
  });

  test('the next launch lists every key', async () => {
    expect(await createDeviceStorage().getAllKeys()).toEqual(KEYS);
  });

  test('the next launch reads every value', async () => {
    expect(await createDeviceStorage().getMany(KEYS)).toEqual(ENTRIES);
  });

  test('the first write with free space completes it', async () => {
    remainingWriteCount = Infinity;

    await storage.setMany({ 'event:1999': 'edited' });

    expect(Object.fromEntries(database.entries)).toEqual({ ...ENTRIES, 'event:1999': 'edited' });
  });
});

test('lists an unreadable journal record under its own key, also after a write', async () => {
  await database.setMany({ 'journal:v1:corrupt': '[["event:1","val' });
  const storage = createDeviceStorage();

  await storage.setMany({ settings: 'value' });

  expect(await storage.getAllKeys()).toEqual(['journal:v1:corrupt', 'settings']);
});

test('reads again after a failed read', async () => {
  const storage = createDeviceStorage();
  database.failures.read = true;
  await Promise.allSettled([storage.getAllKeys()]);
  database.failures.read = false;

  expect(await storage.getAllKeys()).toEqual([]);
});
