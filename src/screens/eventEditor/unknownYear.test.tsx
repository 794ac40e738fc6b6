import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import {
  getStoredEvents,
  launchOnEvent,
  launchOnNewEvent,
  pickValue,
} from '../../../tests/support/eventActions';
import { enterText, pressButton, pressControl } from '../../../tests/support/launchApp';

const YEARLESS_BIRTHDAY = buildEvent({ date: '2023-08-20', repeat: 'yearlyGregorian', isYearKnown: false });

function toggleUnknownYear() {
  return pressControl('switch', 'Year not known');
}

test('saves a birthday from its day and month', async () => {
  const { runtime } = await launchOnNewEvent();
  await enterText('Title', 'Gool');
  await toggleUnknownYear();
  await pressButton('Day and month: Choose');
  await pressButton('February');
  await pressButton('29');

  await pressButton('Save');

  expect(getStoredEvents(runtime)).toMatchObject([{ date: '2024-02-29', isYearKnown: false }]);
});

test('shows no age and no Roj for a birthday with no year', async () => {
  await launchOnEvent(YEARLESS_BIRTHDAY);

  expect(screen.queryAllByText(/turns|Roj|Shenshai/)).toEqual([]);
});

test('keeps a picked year when the switch is turned on and off', async () => {
  const { services } = await launchOnNewEvent();
  await pickValue(services, /^Date of birth/, '1940-03-02');

  await toggleUnknownYear();
  await toggleUnknownYear();

  expect(screen.getByRole('button', { name: 'Date of birth: 2 March 1940' })).toBeOnTheScreen();
});

test('says that a stored year will be removed', async () => {
  await launchOnEvent(buildEvent({ date: '1940-03-02' }));
  await pressButton('Edit');

  await toggleUnknownYear();

  expect(screen.getByText(/removes the year, 1940/)).toBeOnTheScreen();
});
