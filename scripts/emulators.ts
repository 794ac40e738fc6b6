import { execSync, spawnSync } from 'node:child_process';
import which from 'which';
import { EMULATOR_PROJECT_ID } from '../dev/emulatorConfig';

export const EMULATOR_ARGUMENTS = ['--only', 'auth,firestore,functions', '--project', EMULATOR_PROJECT_ID];

export const EMULATOR_ENVIRONMENT = {
  // Stops the Admin SDK from probing for the Google Cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  // Discovers the functions through a file, with no HTTP server, and allows for a slow computer.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};

/** Returns a message that names the missing prerequisites of the emulators, or null when there is none. */
export function describeMissingPrerequisites(): string | null {
  const missingNames = [];
  if (which.sync('firebase', { nothrow: true }) === null) {
    missingNames.push('the Firebase CLI');
  }
  // macOS has a `java` on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    missingNames.push('Java');
  }
  return missingNames.length > 0
    ? `The Firebase emulators need ${missingNames.join(' and ')} on PATH; see README.md.`
    : null;
}

export function bundleFunctions(): void {
  execSync('npm run --silent bundle --workspace functions', { stdio: 'inherit' });
}
