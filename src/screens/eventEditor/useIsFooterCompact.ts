import { useSyncExternalStore } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** The window height, divided by the system text scale, that a second row of buttons needs. */
const MIN_HEIGHT_FOR_SECOND_ROW = 500;

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Returns whether a second row of buttons in the footer would leave too little height for the fields. */
export function useIsFooterCompact(): boolean {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  const { height, fontScale } = useWindowDimensions();
  return isKeyboardVisible || height / fontScale < MIN_HEIGHT_FOR_SECOND_ROW;
}
