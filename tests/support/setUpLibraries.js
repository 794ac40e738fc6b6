import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { setFontScale } from './fontScale';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The React Native preset reports a font scale of 2.
beforeEach(() => setFontScale(1));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
