// Starts the Firebase emulators, runs the shell command in the first argument, and stops them.
import { spawnSync } from 'node:child_process';
import {
  bundleFunctions,
  describeMissingPrerequisites,
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
} from './emulators';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const command = process.argv[2] ?? exitWithError('Usage: tsx scripts/runWithEmulators.ts "<command>"');
const prerequisiteMessage = describeMissingPrerequisites();
if (prerequisiteMessage !== null) {
  exitWithError(prerequisiteMessage);
}

bundleFunctions();
const { status } = spawnSync(
  'firebase',
  ['emulators:exec', ...EMULATOR_ARGUMENTS, '--log-verbosity', 'QUIET', command],
  { stdio: 'inherit', env: { ...process.env, ...EMULATOR_ENVIRONMENT } },
);
process.exitCode = status ?? 1;
