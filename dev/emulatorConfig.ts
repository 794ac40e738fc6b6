import { emulators } from '../firebase.json';
import { FUNCTIONS_REGION } from '../src/features/sync/protocol';
import type { FirebaseConfig } from '../src/types/firebaseConfig';

/** The `demo-` prefix stops the Firebase CLI from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-divo';

/** `host` is the address at which the client reaches the development computer. */
export function buildEmulatorConfig(host = '127.0.0.1'): Required<FirebaseConfig> {
  return {
    apiKey: 'demo-api-key',
    projectId: EMULATOR_PROJECT_ID,
    functionsUrl: `http://${host}:${emulators.functions.port}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`,
    authEmulatorUrl: `http://${host}:${emulators.auth.port}`,
  };
}
