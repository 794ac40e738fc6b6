import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../keyValueStorage';

/** A named database has atomic multi-key writes and no 6 MB limit, unlike the library's default export. */
export function createDeviceStorage(): KeyValueStorage {
  return createAsyncStorage('divo');
}
