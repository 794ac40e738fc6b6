import path from 'node:path';
import { WIDGET_NAMES } from '../../src/widgets/widgetNames';
import { ANDROID_SOURCE_DIRECTORY, listCaptures, listFiles, readText } from './projectFiles';

const RESOURCE_DIRECTORY = `${ANDROID_SOURCE_DIRECTORY}/res`;
const manifest = readText(`${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`);
const mainActivity = readText(`${ANDROID_SOURCE_DIRECTORY}/java/com/divocalendar/MainActivity.kt`);

/** Returns names such as "drawable/ic_notification" and "string/app_name". */
function listDefinedResources(filePath) {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  return resourceType === 'values'
    ? Array.from(readText(filePath).matchAll(/<(\w+) name="(\w+)"/g), ([, type, name]) => `${type}/${name}`)
    : [`${resourceType}/${path.parse(filePath).name}`];
}

const definedResources = listFiles([RESOURCE_DIRECTORY], /\.(xml|png)$/).flatMap(listDefinedResources);

test.each(Object.values(WIDGET_NAMES))('%s is a provider class that the manifest declares', widgetName => {
  const source = readText(`${ANDROID_SOURCE_DIRECTORY}/java/com/divocalendar/widgets/${widgetName}.kt`);

  expect(source).toContain(`class ${widgetName} : RNWidgetProvider()`);
  expect(listCaptures(manifest, /<receiver\s+android:name="([^"]+)"/g)).toContain(`.widgets.${widgetName}`);
});

test('background fetch is headless while the activity is paused, so that JavaScript timers run', () => {
  const calls = Array.from(mainActivity.matchAll(/fun (\w+)\(\) {[^}]*setHeadless\((\w+)\)/g), match =>
    match.slice(1),
  );

  expect(Object.fromEntries(calls)).toEqual({ onPause: 'true', onResume: 'false' });
});

test('a change of configuration applies the theme to the navigation bar', () => {
  expect(mainActivity).toMatch(/fun onConfigurationChanged\([^}]+applyNavigationBarTheme\(\)/);
});

test('the group app.notifee resolves only from the repository that Notifee ships', () => {
  const [repositoryPath] = listCaptures(
    readText('android/build.gradle'),
    /exclusiveContent {[^}]+"\$rootDir\/\.\.\/(.+)"\)[\s}]+filter { includeGroup\("app\.notifee"\)/g,
  );

  expect(listFiles([`${repositoryPath}/app/notifee/core`], /\.aar$/)).toHaveLength(1);
});

test.each([
  ['the battery settings', 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'],
  ["Oppo's power manager", 'com.coloros.safecenter'],
  ["Samsung's power manager", 'com.samsung.android.lool'],
  ["Vivo's power manager", 'com.vivo.permissionmanager'],
  ["Xiaomi's power manager", 'com.miui.securitycenter'],
])('the manifest declares a query for %s', (_description, name) => {
  const [queries] = listCaptures(manifest, /<queries>(.+)<\/queries>/gs);

  expect(queries).toContain(`android:name="${name}"`);
});

test('every resource that MainActivity references exists', () => {
  const references = listCaptures(mainActivity, /\bR\.(\w+\.\w+)/g).map(name => name.replace('.', '/'));

  expect(definedResources).toEqual(expect.arrayContaining(references));
});

test('every resource that the XML files reference exists', () => {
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
