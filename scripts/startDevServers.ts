// Runs Metro, the browser preview and the Firebase emulators until it is interrupted.
import concurrently, { type ConcurrentlyCommandInput, type ConcurrentlyOptions } from 'concurrently';
import { spawn } from 'node:child_process';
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
  { name: 'functions', command: 'npm run --silent bundle --workspace functions -- --watch=forever' },
  { name: 'login', command: 'tsx dev/seedTestLogin.ts' },
];
const EMULATOR_COMMAND = {
  name: 'firebase',
  command: `exec firebase emulators:start ${EMULATOR_ARGUMENTS.join(' ')}`,
  env: EMULATOR_ENVIRONMENT,
};

/**
 * The Firebase CLI abandons its shutdown at a second signal. In a process group of its own, it receives
 * Ctrl-C only from concurrently and not also from the terminal.
 */
const SINGLE_SIGNAL_OPTIONS: Partial<ConcurrentlyOptions> = {
  spawn: (command, options) => spawn(command, { ...options, shell: true, detached: true }),
  kill: (pid, signal) => process.kill(pid, signal),
};

/** A command that fails prints its own error, and the others keep running. */
function startCommands(commands: ConcurrentlyCommandInput[], options?: Partial<ConcurrentlyOptions>): void {
  concurrently(commands, { prefix: 'name', ...options }).result.catch(() => {
    process.exitCode = 1;
  });
}

const prerequisiteMessage = describeMissingPrerequisites();
if (prerequisiteMessage === null) {
  bundleFunctions();
  startCommands([EMULATOR_COMMAND], SINGLE_SIGNAL_OPTIONS);
  startCommands([...APP_COMMANDS, ...BACKEND_COMMANDS]);
} else {
  console.warn(`${prerequisiteMessage} Starting without them: everything works except accounts and sync.`);
  startCommands(APP_COMMANDS);
}
