import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getStoredEvents, launchOnNewEvent } from '../../../tests/support/eventActions';
import { enterText, pressButton, pressControl, performAction } from '../../../tests/support/launchApp';

async function startAnniversary() {
  const app = await launchOnNewEvent();
  await pressControl('radio', 'Anniversary');
  await enterText('Title', 'Homi and Perin');
  return app;
}

test('saves the event, and then another of the same type', async () => {
  const { runtime } = await startAnniversary();

  await pressButton('Save and add another');
  await enterText('Title', 'Cyrus and Dinaz');
  await pressButton('Save');

  expect(getStoredEvents(runtime)).toMatchObject([
    { title: 'Homi and Perin', type: 'anniversary' },
    { title: 'Cyrus and Dinaz', type: 'anniversary' },
  ]);
});

test('names the saved event above the new form', async () => {
  await startAnniversary();

  await pressButton('Save and add another');

  expect(screen.getByText('“Homi and Perin” is saved.')).toBeOnTheScreen();
});

test('keeps the form when the save fails', async () => {
  const { services } = await startAnniversary();
  services.storage.failures.write = true;

  await pressButton('Save and add another');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Homi and Perin');
});

test('also saves while the keyboard is open', async () => {
  const { runtime } = await startAnniversary();
  await performAction(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } }));

  await pressButton('Save and add another');

  expect(getStoredEvents(runtime)).toHaveLength(1);
});
