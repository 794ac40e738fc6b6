import { readFileSync } from 'node:fs';
import { setFlagsFromString } from 'node:v8';
import { Language, Parser } from 'web-tree-sitter';
import { ANDROID_SOURCE_DIRECTORY, IOS_SOURCE_DIRECTORIES, listFiles, readText } from './projectFiles';

// V8 optimizes the Swift grammar on a background thread, and a Jest worker cannot exit until that ends.
setFlagsFromString('--liftoff-only');

function listErrorLines(node) {
  return node.isError || node.isMissing
    ? [node.startPosition.row + 1]
    : node.children.flatMap(listErrorLines);
}

describe.each([
  [
    'Swift',
    require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm'),
    listFiles(IOS_SOURCE_DIRECTORIES, /\.swift$/),
  ],
  [
    'Kotlin',
    require.resolve('tree-sitter-wasms/out/tree-sitter-kotlin.wasm'),
    listFiles([ANDROID_SOURCE_DIRECTORY], /\.kt$/),
  ],
])('%s', (_, grammarPath, filePaths) => {
  let parser;

  beforeAll(async () => {
    await Parser.init();
    const grammar = readFileSync(grammarPath);
    parser = new Parser().setLanguage(await Language.load(new Uint8Array(grammar)));
  });

  test.each(filePaths)('%s has no syntax error', filePath => {
    expect(listErrorLines(parser.parse(readText(filePath)).rootNode)).toEqual([]);
  });

  test('the parser reports a syntax error', () => {
    expect(listErrorLines(parser.parse('class Lamp { ) ').rootNode)).toContain(1);
  });
});
