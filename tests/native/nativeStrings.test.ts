import { ANDROID_SOURCE_DIRECTORY, listCaptures, listFiles, readText } from './projectFiles';

const STRINGS_ENTRY = /^"(\w+)" = "[^"]+";$/gm;

function listStringsKeys(filePath) {
  return listCaptures(readText(filePath), STRINGS_ENTRY).sort();
}

function listAndroidStringNames(directoryName) {
  const resources = readText(`${ANDROID_SOURCE_DIRECTORY}/res/${directoryName}/strings.xml`);
  return listCaptures(resources, /<string name="(\w+)">[^<]+<\/string>/g);
}

test('every Android string has a Gujarati text', () => {
  expect(listAndroidStringNames('values-gu')).toEqual(listAndroidStringNames('values'));
});

test('the iOS app name and every permission text have a Gujarati text', () => {
  const keys = listCaptures(
    readText('ios/Divo/Info.plist'),
    /<key>(CFBundleDisplayName|\w+UsageDescription)</g,
  );

  expect(listStringsKeys('ios/Divo/gu.lproj/InfoPlist.strings')).toEqual(keys);
});

test.each(['en', 'gu'])('the iOS widgets have a text in %s for each key in their source', language => {
  const keys = listFiles(['ios/DivoWidgets'], /\.swift$/).flatMap(filePath =>
    listCaptures(readText(filePath), /(?:DisplayName\(|\.description\(|localized: )"(.+?)"/g),
  );

  expect(listStringsKeys(`ios/DivoWidgets/${language}.lproj/Localizable.strings`)).toEqual(keys.sort());
});
