const path = require('node:path');

// src/widgets is excluded, because its components are called as plain functions and cannot use hooks.
const COMPILED_DIRECTORIES = ['app', 'navigation', 'screens', 'hooks', 'components'].map(name =>
  path.join(__dirname, 'src', name),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // React Compiler must be first, and the worklets plugin last. Metro reports no error when either is missing.
  plugins: [
    // A component that cannot be compiled fails the build, because it would silently lose its memoization.
    ['babel-plugin-react-compiler', { sources: COMPILED_DIRECTORIES, panicThreshold: 'all_errors' }],
    'module:react-native-dotenv',
    'react-native-worklets/plugin',
  ],
};
