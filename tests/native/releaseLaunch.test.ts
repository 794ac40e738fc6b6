import { buildBundle } from '../../bench/screens/bundles';
import { runScenario } from '../../bench/screens/runScenario';
import { APP_STEPS } from '../../bench/screens/steps';
import { prepareStorageEntries } from '../../bench/screens/storageEntries';
import { readText } from './projectFiles';

const PRAYER_TEXT_PATTERN = /^src\/data\/prayers\/(?!index\.ts|siroza\/)/;

const DEFERRED_MODULE_PATTERNS = {
  cities: /^src\/data\/cities\./,
  'a prayer other than the Roj invocations': PRAYER_TEXT_PATTERN,
  search: /^src\/features\/search\/|node_modules\/minisearch\//,
  'a file parser': /node_modules\/(ical\.js|papaparse|read-excel-file|fflate)\//,
  Firebase: /node_modules\/@?firebase\//,
  'the Gujarati catalog': /^src\/i18n\/locales\/gu\//,
};

let bundlePath;
let measurements;
let launchModules;
let laterModules;

// `runScenario` throws unless every step shows its result, which for the first step is Today.
beforeAll(() => {
  bundlePath = buildBundle('app');
  const storageEntries = prepareStorageEntries(bundlePath, 50);
  measurements = runScenario({ bundlePath, steps: APP_STEPS, storageEntries }).measurements;
  const [launch, ...laterSteps] = measurements;
  launchModules = launch.evaluatedModules;
  laterModules = laterSteps.flatMap(step => step.evaluatedModules);
}, 600_000);

test.each(Object.entries(DEFERRED_MODULE_PATTERNS))('launch does not evaluate %s', (_, pattern) => {
  expect(launchModules.filter(modulePath => pattern.test(modulePath))).toEqual([]);
});

test('launch evaluates the Today screen', () => {
  expect(launchModules).toContain('src/screens/today/TodayScreen.tsx');
});

test.each(['cities', 'search'])('the pattern for %s detects its evaluation by a later step', name => {
  expect(laterModules).toContainEqual(expect.stringMatching(DEFERRED_MODULE_PATTERNS[name]));
});

test.each(['ical.js', '@firebase/auth'])('the bundle contains %s, so launch could evaluate it', name => {
  expect(readText(bundlePath).includes(`"node_modules/${name}/`)).toBe(true);
});

describe('prayers', () => {
  const getStepIndex = stepName => APP_STEPS.findIndex(({ name }) => name === stepName);
  const listPrayerModules = ({ evaluatedModules }) =>
    evaluatedModules.filter(modulePath => PRAYER_TEXT_PATTERN.test(modulePath));

  test('no text but the Roj invocations is evaluated by the tabs or by Search', () => {
    const stepsThroughSearch = measurements.slice(0, getStepIndex('Later search keystroke') + 1);

    expect(stepsThroughSearch.flatMap(listPrayerModules)).toEqual([]);
  });

  test('Pray now evaluates the prayer of the current Gah, and of no other', () => {
    const modulePaths = listPrayerModules(measurements[getStepIndex('Open Pray now')]);

    expect(modulePaths.filter(modulePath => modulePath.includes('gahPrayer'))).toEqual([
      'src/data/prayers/texts/gahPrayerHavan.ts',
    ]);
  });

  test('the first screen of Pray now mounts no more nodes than that of the Kusti prayers', () => {
    const countNodes = stepName => measurements[getStepIndex(stepName)].addedNodeCount;

    expect(countNodes('Open Pray now')).toBeLessThanOrEqual(countNodes('Open the Kusti prayers'));
  });
});
