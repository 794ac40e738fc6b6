// Builds the release JavaScript for both platforms, compiles it with hermesc and checks the result.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_BYTECODE_BYTES = 7_500_000;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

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

function buildBundle(platform: 'android' | 'ios'): void {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  assertNoDevSources(`${bundlePath}.map`);

  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const byteCount = statSync(bytecodePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new RangeError(`byteCount (${byteCount}) of ${bytecodePath} must not exceed ${MAX_BYTECODE_BYTES}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('android');
buildBundle('ios');
