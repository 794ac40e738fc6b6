import { XcodeProject } from '@bacons/xcode';
import path from 'node:path';
import { buildEvent } from '../../dev/sampleEvents';
import { DEFAULT_SETTINGS } from '../../src/features/settings/settingsSchema';
import { computeSunTimes } from '../../src/features/times/sunTimes';
import { buildWidgetTimeline } from '../../src/features/widgets/widgetTimeline';
import { WIDGET_NAMES } from '../../src/widgets/widgetNames';
import { ENGLISH } from '../support/translators';
import { listCaptures, listFiles, readText } from './projectFiles';

const PLUGINS_DIRECTORY_SPEC = 13;

const { targets } = XcodeProject.open(path.resolve('ios/Divo.xcodeproj/project.pbxproj')).rootObject.props;

function getTarget(targetName) {
  return targets.find(target => target.props.name === targetName).props;
}

function getBuildPhase(targetName, isa) {
  return getTarget(targetName).buildPhases.find(phase => phase.props.isa === isa).props;
}

/** A localized file is a variant group, with one child for each language. */
function listReferencedPaths(reference) {
  if (reference.props.isa !== 'PBXVariantGroup') {
    return [path.relative('.', reference.getRealPath())];
  }
  const directory = reference.getParent().props.path ?? '';
  return reference.props.children.map(child => path.join('ios', directory, child.props.path));
}

function listBuildPhaseFiles(targetName, isa) {
  const { files } = getBuildPhase(targetName, isa);
  return files.flatMap(file => listReferencedPaths(file.props.fileRef)).sort();
}

test('the app builds and embeds the widget extension', () => {
  const extension = getTarget('DivoWidgets');
  const embedPhase = getBuildPhase('Divo', 'PBXCopyFilesBuildPhase');

  expect(extension.productType).toBe('com.apple.product-type.app-extension');
  expect(getTarget('Divo').dependencies.map(({ props }) => props.target.props.name)).toEqual(['DivoWidgets']);
  expect(embedPhase.dstSubfolderSpec).toBe(PLUGINS_DIRECTORY_SPEC);
  expect(embedPhase.files.map(({ props }) => props.fileRef.uuid)).toEqual([extension.productReference.uuid]);
});

describe.each(['Divo', 'DivoWidgets'])('the %s target', targetName => {
  test('compiles every source file of its directory and of Shared', () => {
    expect(listBuildPhaseFiles(targetName, 'PBXSourcesBuildPhase')).toEqual(
      listFiles([`ios/${targetName}`, 'ios/Shared'], /\.(swift|m)$/),
    );
  });

  test('bundles every strings file of its directory', () => {
    const resourcePaths = listBuildPhaseFiles(targetName, 'PBXResourcesBuildPhase');

    expect(resourcePaths.filter(filePath => filePath.endsWith('.strings'))).toEqual(
      listFiles([`ios/${targetName}`], /\.strings$/),
    );
  });

  test('bundles the fonts that its Info.plist lists, from src/assets/fonts', () => {
    const fontNames = listCaptures(readText(`ios/${targetName}/Info.plist`), /<string>(.+\.ttf)<\/string>/g);
    const resourcePaths = listBuildPhaseFiles(targetName, 'PBXResourcesBuildPhase');

    const fontPaths = listFiles(['src/assets/fonts'], /\.ttf$/).filter(fontPath =>
      resourcePaths.includes(fontPath),
    );

    expect(fontPaths.map(fontPath => path.basename(fontPath))).toEqual(fontNames);
  });

  test.each(['Debug', 'Release'])(
    'is entitled in %s to the App Group of the snapshot file',
    configurationName => {
      const [appGroup] = listCaptures(readText('ios/Shared/WidgetSnapshotFile.swift'), /appGroup = "(.+)"/g);
      const { buildConfigurations } = getTarget(targetName).buildConfigurationList.props;
      const { buildSettings } = buildConfigurations.find(
        ({ props }) => props.name === configurationName,
      ).props;

      expect(readText(`ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`)).toContain(
        `<string>${appGroup}</string>`,
      );
    },
  );
});

test('Info.plist names a scene delegate, without which iOS 27 ends the app at launch', () => {
  const [className] = listCaptures(
    readText('ios/Divo/Info.plist'),
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
  );

  expect(readText(`ios/Divo/${className}.swift`)).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});

test.each([
  ['NSLocationAlwaysAndWhenInUseUsageDescription', 'the geolocation library'],
  ['NSLocationWhenInUseUsageDescription', 'the location prompt'],
  ['NSPhotoLibraryAddUsageDescription', 'Save Image in the share sheet'],
  ['NSPhotoLibraryUsageDescription', 'react-native-share'],
])('Info.plist has a text for %s, which %s requires', key => {
  const keysWithText = listCaptures(readText('ios/Divo/Info.plist'), /<key>(\w+)<\/key>\s*<string>[^<]/g);

  expect(keysWithText).toContain(key);
});

describe('the backup policy', () => {
  test.each([
    ['deviceStorage.ts', false],
    ['deviceAccount.ts', true],
  ])('sets the exclusion of the database in %s to %s', (fileName, isExcluded) => {
    const source = readText(`src/services/device/${fileName}`);

    const [databaseName] = listCaptures(source, /createAsyncStorage\('(.+?)'\)/g);

    expect(readText('ios/Divo/BackupPolicy.swift')).toContain(
      `(databaseName: "${databaseName}", isExcluded: ${isExcluded})`,
    );
  });

  test('is applied at every launch, also one that connects no scene', () => {
    expect(readText('ios/Divo/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^{]+{\s+BackupPolicy\.applyToDatabases\(\)/,
    );
  });
});

test('the widget kinds are the widget names', () => {
  const kinds = listCaptures(readText('ios/DivoWidgets/DivoWidgetBundle.swift'), /kind: "(\w+)"/g);

  expect(kinds).toEqual(Object.values(WIDGET_NAMES));
});

test('the native module exports the method that JavaScript calls', () => {
  const [, moduleName, methodName] = /NativeModules\.(\w+)\.(\w+)/.exec(
    readText('src/services/device/deviceWidgetBridge.ts'),
  );

  expect(readText(`ios/Divo/${moduleName}.m`)).toContain(`RCT_EXTERN_METHOD(${methodName}:`);
  expect(readText(`ios/Divo/${moduleName}.swift`)).toContain(`@objc func ${methodName}(`);
});

describe('WidgetSnapshot.swift', () => {
  const source = readText('ios/DivoWidgets/WidgetSnapshot.swift');
  const snapshot = buildWidgetTimeline({
    ...DEFAULT_SETTINGS,
    today: '2024-08-15',
    events: [buildEvent()],
    deviceTimeZone: 'Asia/Kolkata',
    hourFormat: '12h',
    getSunTimes: computeSunTimes,
    t: ENGLISH,
  });

  test.each([
    ['WidgetSnapshot', snapshot],
    ['WidgetLabels', snapshot.labels],
    ['WidgetMessage', snapshot.labels.openApp],
    ['TodayEntry', snapshot.todayEntries[0]],
    ['EventsEntry', snapshot.eventsEntries[0]],
    ['EventRow', snapshot.eventsEntries[0].rows[0]],
  ])('%s has the field names that the app writes', (structName, value) => {
    const [body] = listCaptures(source, new RegExp(`struct ${structName}: [^{]+{([^}]+)}`, 'g'));

    expect(listCaptures(body, /let (\w+):/g).sort()).toEqual(Object.keys(value).sort());
  });

  test('declares as optional each field that the app writes as null', () => {
    const nullFieldNames = listCaptures(JSON.stringify(snapshot), /"(\w+)":null/g);

    expect(new Set(listCaptures(source, /let (\w+): \w+\?/g))).toEqual(new Set(nullFieldNames));
  });

  test('supports the version that the app writes', () => {
    expect(source).toContain(`supportedVersion = ${snapshot.version}\n`);
  });
});
