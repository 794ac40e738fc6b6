import { execFileSync } from 'node:child_process';

type BundleOptions = {
  platform: 'android' | 'ios';
  entryPath: string;
  bundlePath: string;
  extraArguments: string[];
};

/** Runs Metro with the options of a Hermes release build. Bundles of one platform share its transform cache. */
export function buildReleaseBundle({ platform, entryPath, bundlePath, extraArguments }: BundleOptions): void {
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entryPath}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      ...extraArguments,
    ],
    // Jest sets NODE_ENV to "test", which Babel plugins read and Metro's cache key omits.
    { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, NODE_ENV: 'production' } },
  );
}
