import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';

const libraryNames = Object.keys(dependencies).filter(name => name !== 'react-native');
const linkedLibraries = JSON.parse(
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], { encoding: 'utf8' }),
).dependencies;

test.each([
  ['android', /^android$/],
  ['ios', /\.podspec$/],
])('autolinking finds every library that has native code for %s', (platform, entryPattern) => {
  const expectedNames = libraryNames.filter(name =>
    readdirSync(`node_modules/${name}`).some(entryName => entryPattern.test(entryName)),
  );

  const linkedNames = libraryNames.filter(name => linkedLibraries[name]?.platforms[platform]);

  expect(linkedNames).toEqual(expectedNames);
});
