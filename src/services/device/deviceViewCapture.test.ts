import { captureRef } from 'react-native-view-shot';
import { deviceViewCapture } from './deviceViewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('asks for a PNG in memory, so that the library writes no file', async () => {
  const viewRef = { current: {} };

  await deviceViewCapture.capturePng(viewRef);

  expect(captureRef).toHaveBeenCalledWith(viewRef, { format: 'png', result: 'base64' });
});
