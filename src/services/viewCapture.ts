import type { RefObject } from 'react';
import type { View } from 'react-native';

export type ViewCapture = {
  /** Resolves to a PNG in base64, and keeps no copy. The view must be mounted with `collapsable={false}`. */
  capturePng(viewRef: RefObject<View | null>): Promise<string>;
};
