import { Dimensions } from 'react-native';

/** Sets the system text size. Call it before rendering. */
export function setFontScale(fontScale) {
  const metrics = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: metrics, screen: metrics });
}
