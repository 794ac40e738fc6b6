import { indexedDBLocalPersistence } from 'firebase/auth';
import type { AccountServices } from '../../src/services/account';
import { createFirebaseAuth } from '../../src/services/firebase/firebaseAuth';
import { createFunctionsClient } from '../../src/services/firebase/functionsClient';
import type { NetworkStatus } from '../../src/services/system';
import { buildEmulatorConfig } from '../emulatorConfig';
import { applyNetworkStatus } from '../fakes/applyNetworkStatus';
import { createFakeAccountServices } from '../fakes/fakeAccount';
import { createFakeBackend } from '../fakes/fakeBackend';
import { TEST_LOGINS } from '../testLogin';

function connectToEmulators(): AccountServices {
  const config = buildEmulatorConfig();
  return {
    auth: createFirebaseAuth(config, () => indexedDBLocalPersistence),
    syncApi: createFunctionsClient(config.functionsUrl),
    // A browser's storage is never restored elsewhere, so the random session id alone makes `deviceId` unique.
    getInstallationId: async () => 'preview',
  };
}

function connectToFakeBackend(): AccountServices {
  const backend = createFakeBackend({ getNowMs: Date.now });
  TEST_LOGINS.forEach(login => backend.createUser(login));
  return createFakeAccountServices(backend);
}

/** Uses the emulators, unless the URL has `backend=memory` (lasts until a reload) or `backend=none`. */
export function createPreviewAccountServices(network: NetworkStatus): AccountServices | null {
  const backendName = new URLSearchParams(location.search).get('backend');
  if (backendName === 'none') {
    return null;
  }
  return applyNetworkStatus(
    backendName === 'memory' ? connectToFakeBackend() : connectToEmulators(),
    network,
  );
}
