import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import which from 'which';

/** All workers share one set of Firebase emulators. */
const MAX_WORKER_COUNT = 4;

/** The emulator starts a process for a function's first request, which is slow on a busy computer. */
const STEP_TIMEOUT_MS = 45_000;

const port = Number(process.env.PREVIEW_PORT ?? 4173);
const baseURL = `http://127.0.0.1:${port}`;

// The full browser also renders its own interface for each test, which the headless shell omits.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', { nothrow: true }) ??
  which.sync('chromium');

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 120_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: STEP_TIMEOUT_MS,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Kolkata',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'flows', testMatch: '*.flow.ts' },
    { name: 'accessibility', testMatch: '*.scenes.ts' },
    { name: 'screenshots', testMatch: '*.scenes.ts' },
  ],
  webServer: {
    command: `vite build dev/ --logLevel error && vite preview dev/ --port ${port} --strictPort`,
    url: baseURL,
    timeout: 240_000,
  },
});
