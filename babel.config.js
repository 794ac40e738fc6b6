module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Reanimated requires the worklets plugin to be last. Metro reports no error when it is missing.
  plugins: ['module:react-native-dotenv', 'react-native-worklets/plugin'],
};
