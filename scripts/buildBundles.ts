// Builds the release JavaScript for both platforms, compiles it with hermesc and checks the result.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { buildReleaseBundle } from './releaseBundle';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 7_500_000;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

function assertNoDevSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const listSourcesIn = (directory: string) =>
    sources.filter(source => source.startsWith(path.resolve(directory) + path.sep));
  if (listSourcesIn('src').length === 0) {
    throw new Error(`${sourceMapPath} lists no absolute path under src/, so it cannot be checked`);
  }
  const devSources = listSourcesIn('dev');
  if (devSources.length > 0) {
    throw new Error(`The release bundle contains files from dev/: ${devSources.join(', ')}`);
  }
}

function buildBundle(platform: 'android' | 'ios', metroArguments: string[] = []): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildReleaseBundle({
    platform,
    entryPath: 'index.js',
    bundlePath,
    extraArguments: [`--sourcemap-output=${bundlePath}.map`, ...metroArguments],
  });
  assertNoDevSources(`${bundlePath}.map`);

  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  execFileSync(
    hermescPath,
    ['-O', '-w', '-emit-binary', '-output-source-map', `-out=${bytecodePath}`, bundlePath],
    { stdio: 'inherit' },
  );
  const byteCount = statSync(bytecodePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new RangeError(`byteCount (${byteCount}) of ${bytecodePath} must not exceed ${MAX_BYTECODE_BYTES}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// Metro's cache key omits the Babel config and .env. One reset empties the cache for both platforms.
buildBundle('android', ['--reset-cache']);
buildBundle('ios');
