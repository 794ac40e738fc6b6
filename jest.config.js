const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@notifee',
  '@?firebase',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,functions,tests}/**/*.test.ts'],
      testPathIgnorePatterns: [
        '/node_modules/',
        '/src/services/device/',
        '/tests/native/',
        '\\.emulator\\.test\\.ts$',
      ],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/{src,tests}/**/*.test.tsx', '<rootDir>/src/services/device/**/*.test.ts'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpLibraries.js'],
    },
    {
      ...sharedConfig,
      displayName: 'backend',
      testMatch: ['<rootDir>/{src,functions,tests}/**/*.emulator.test.ts'],
    },
    { ...sharedConfig, displayName: 'native', testMatch: ['<rootDir>/tests/native/**/*.test.ts'] },
  ],
};
