// Runs Metro, the browser preview and the Firebase emulators until it is interrupted.
import concurrently from 'concurrently';
import {
  bundleFunctions,
  describeMissingPrerequisites,
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
} from './emulators';

const APP_COMMANDS = [
  { name: 'preview', command: 'npm run --silent preview' },
  { name: 'metro', command: 'npm run --silent start' },
];
const BACKEND_COMMANDS = [
  {
    name: 'firebase',
    command: `firebase emulators:start ${EMULATOR_ARGUMENTS.join(' ')}`,
    env: EMULATOR_ENVIRONMENT,
  },
  { name: 'functions', command: 'npm run --silent bundle --workspace functions -- --watch=forever' },
  { name: 'login', command: 'tsx dev/seedTestLogin.ts' },
];

const prerequisiteMessage = describeMissingPrerequisites();
if (prerequisiteMessage === null) {
  bundleFunctions();
} else {
  console.warn(`${prerequisiteMessage} Starting without them: everything works except accounts and sync.`);
}

const commands = prerequisiteMessage === null ? [...APP_COMMANDS, ...BACKEND_COMMANDS] : APP_COMMANDS;
// A command that fails prints its own error, and the others keep running.
concurrently(commands, { prefix: 'name', prefixColors: 'auto' }).result.catch(() => {
  process.exitCode = 1;
});
