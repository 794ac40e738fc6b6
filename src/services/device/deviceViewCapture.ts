import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../viewCapture';

export const deviceViewCapture: ViewCapture = {
  // The default result is a temporary file, in a directory that `eraseCachedFiles` does not cover.
  capturePng: async viewRef => captureRef(viewRef, { format: 'png', result: 'base64' }),
};
