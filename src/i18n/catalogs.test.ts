import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ENGLISH_CATALOG } from './locales/en';

/** A string or a template that begins with the name of an area, such as `events.types.${type}`. */
const KEY_EXPRESSION = /(?<=['`])\w+\.(?:[\w.-]|\$\{[^}]+\})+(?=['`])/g;

function listMessageKeys(catalog) {
  return Object.entries(catalog).flatMap(([name, node]) =>
    typeof node === 'string' ? name.split('_')[0] : listMessageKeys(node).map(key => `${name}.${key}`),
  );
}

/** Returns a pattern for each key expression in src/. An interpolation matches any one name. */
function listKeyPatterns() {
  return readdirSync('src', { recursive: true })
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .flatMap(path => readFileSync(join('src', path), 'utf8').match(KEY_EXPRESSION) ?? [])
    .map(expression => expression.replace(/\$\{[^}]+\}/g, '[\\w-]+').replaceAll('.', '\\.'))
    .map(source => new RegExp(`^${source}$`));
}

test('a source file can refer to every message of the English catalog', () => {
  const patterns = listKeyPatterns();

  const unusedKeys = listMessageKeys(ENGLISH_CATALOG).filter(
    key => !patterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});
