import path from 'node:path';
import { WIDGET_NAMES } from '../../src/widgets/widgetNames';
import { ANDROID_SOURCE_DIRECTORY, listCaptures, listFiles, readText } from './projectFiles';

const RESOURCE_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/res`;
const manifest = readText(`${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`);

/** Returns names such as "drawable/ic_notification" and "string/app_name". */
function listDefinedResources(filePath) {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  return resourceType === 'values'
    ? Array.from(readText(filePath).matchAll(/<(\w+) name="(\w+)"/g), ([, type, name]) => `${type}/${name}`)
    : [`${resourceType}/${path.parse(filePath).name}`];
}

test.each(Object.values(WIDGET_NAMES))('%s is a provider class that the manifest declares', widgetName => {
  const source = readText(`${ANDROID_SOURCE_DIRECTORY}/java/com/divocalendar/widgets/${widgetName}.kt`);

  expect(source).toContain(`class ${widgetName} : RNWidgetProvider()`);
  expect(listCaptures(manifest, /<receiver\s+android:name="([^"]+)"/g)).toContain(`.widgets.${widgetName}`);
});

test('background fetch is headless while the activity is paused, so that JavaScript timers run', () => {
  const source = readText(`${ANDROID_SOURCE_DIRECTORY}/java/com/divocalendar/MainActivity.kt`);

  const calls = Array.from(source.matchAll(/fun (\w+)\(\) {[^}]*setHeadless\((\w+)\)/g), match =>
    match.slice(1),
  );

  expect(Object.fromEntries(calls)).toEqual({ onPause: 'true', onResume: 'false' });
});

test('every resource that the XML files reference exists', () => {
  const definedResources = listFiles([RESOURCE_DIRECTORY], /\.(xml|png)$/).flatMap(listDefinedResources);
  // The prefix abc_ marks a resource of AppCompat.
  const references = listFiles([ANDROID_SOURCE_DIRECTORY], /\.xml$/).flatMap(filePath =>
    listCaptures(readText(filePath), /@(\w+\/(?!abc_)\w+)/g),
  );

  expect(definedResources).toEqual(expect.arrayContaining(references));
});

describe.each(['backup_rules.xml', 'data_extraction_rules.xml'])('%s', fileName => {
  const rules = readText(`${RESOURCE_DIRECTORY}/xml/${fileName}`);

  test('backs up only the event database', () => {
    const [databaseName] = listCaptures(
      readText('src/services/device/deviceStorage.ts'),
      /createAsyncStorage\('(.+)'\)/g,
    );

    const includedPaths = listCaptures(rules, /path="(.+)"/g);

    expect(new Set(includedPaths)).toEqual(new Set([`async-storage/databases/${databaseName}`]));
  });

  test('suppresses the lint check that fails a release build for a database subdirectory', () => {
    expect(rules).toContain('tools:ignore="FullBackupContent"');
  });
});
