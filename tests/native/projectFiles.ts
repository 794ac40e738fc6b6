import { readdirSync, readFileSync } from 'node:fs';

export const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';
export const IOS_SOURCE_DIRECTORIES = ['ios/Divo', 'ios/DivoWidgets', 'ios/Shared'];

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

export function listFiles(directories, namePattern) {
  return directories
    .flatMap(directory => readdirSync(directory, { recursive: true }).map(name => `${directory}/${name}`))
    .filter(filePath => namePattern.test(filePath))
    .sort();
}

/** Lists the first capture group of each match of `pattern`, which must be global. */
export function listCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}
