import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ScreenFrame } from './ScreenFrame';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SCREEN_LAYOUT = { x: 0, y: 0, width: 390, height: 844 };
const KEYBOARD_HEIGHT = 336;

test('leaves no safe area gap between the content and the keyboard', async () => {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <ScreenFrame />
    </SafeAreaInsetsContext>,
  );
  await act(() => screen.root.props.onLayout({ persist() {}, nativeEvent: { layout: SCREEN_LAYOUT } }));
  const endCoordinates = { screenY: SCREEN_LAYOUT.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };

  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));

  expect(screen.root).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom });
});
