import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as createUuid, validate as isUuid } from 'uuid';
import { readFirebaseConfig } from '../../config/firebaseConfig';
import type { AccountServices } from '../account';
import { createFirebaseAuth } from '../firebase/firebaseAuth';
import { createFunctionsClient } from '../firebase/functionsClient';
import { createStoredSignIn } from '../firebase/storedSignIn';

/** Neither system backs up or transfers the cache directory, so a restored phone gets an id of its own. */
async function getInstallationId(): Promise<string> {
  const path = `${Dirs.CacheDir}/installation-id`;
  const storedId = (await FileSystem.exists(path)) ? await FileSystem.readFile(path) : '';
  if (isUuid(storedId)) {
    return storedId;
  }
  const id = createUuid();
  await FileSystem.writeFile(path, id);
  return id;
}

export function createDeviceAccountServices(config = readFirebaseConfig()): AccountServices | null {
  if (!config) {
    return null;
  }
  const storedSignIn = createStoredSignIn(createAsyncStorage('divo-auth'), config.apiKey);
  return {
    auth: createFirebaseAuth(config, storedSignIn.createPersistence, storedSignIn),
    syncApi: createFunctionsClient(config.functionsUrl),
    getInstallationId,
  };
}
