import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { listFiles, readText } from './projectFiles';

const codegenNames = Object.keys(dependencies).flatMap(
  packageName => JSON.parse(readText(`node_modules/${packageName}/package.json`)).codegenConfig?.name ?? [],
);

test.each(['android', 'ios'])('codegen for %s generates the interface of every library', platform => {
  const outputDirectory = `build/codegen/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });

  execFileSync(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);

  const generatedNames = listFiles([outputDirectory], /./).map(filePath => path.parse(filePath).name);
  expect(codegenNames.filter(name => !generatedNames.includes(name))).toEqual([]);
});
