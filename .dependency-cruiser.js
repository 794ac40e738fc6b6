/** A directory of src/ may import only from the directories after it. */
const LAYERS = [
  'app',
  'navigation',
  'screens',
  'hooks',
  'components',
  'runtime',
  'tasks',
  'store',
  'services',
  'widgets',
  'features',
  'i18n',
  'data',
  'theme',
  'config',
  'assets',
  'types',
];
const TEST_FILE = '\\.test\\.tsx?$';

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-lower-layers-only`,
  from: { path: `^src/${layer}/`, pathNot: TEST_FILE },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycle', from: {}, to: { circular: true } },
  {
    name: 'features-are-pure',
    from: { path: '^src/features/', pathNot: TEST_FILE },
    to: { path: 'node_modules/[^/]*(react|firebase|axios|zustand|notifee|shopify)' },
  },
  {
    name: 'components-take-props-only',
    from: { path: '^src/components/', pathNot: TEST_FILE },
    to: { path: '^src/(runtime|tasks|store|services)/' },
  },
  {
    name: 'screens-share-through-shared-only',
    from: { path: '^src/screens/([^/]+)/', pathNot: TEST_FILE },
    to: { path: '^src/screens/', pathNot: '^src/screens/($1|shared)/' },
  },
  {
    name: 'only-entry-points-import-device-services',
    from: { path: '^src/', pathNot: [TEST_FILE, '^src/services/device/'] },
    to: { path: '^src/services/device/' },
  },
  {
    name: 'only-tests-import-dev',
    from: { path: '^(src/|functions/|index\\.js)', pathNot: TEST_FILE },
    to: { path: '^(dev|tests)/' },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: { doNotFollow: { path: 'node_modules' }, tsPreCompilationDeps: true },
};
