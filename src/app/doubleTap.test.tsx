import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { getStoredEvents, launchOnNewEvent } from '../../tests/support/eventActions';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  performAction,
} from '../../tests/support/launchApp';

const FIRST_TAP = { timeStamp: 1000, nativeEvent: { pageX: 200, pageY: 700 } };
const SECOND_TAP = { timeStamp: 1350, nativeEvent: { pageX: 210, pageY: 690 } };

function tapControl(role, name, tap) {
  const [control] = screen.getAllByRole(role, { name });
  return performAction(() => void fireEvent.press(control, tap));
}

test('chooses no city from a double tap on "Choose my city"', async () => {
  await renderApp(createFakeServices());

  await tapControl('button', 'Choose my city', FIRST_TAP);
  await tapControl('button', /^Udvada/, SECOND_TAP);

  expect(screen.queryByText('Never miss a Roj')).toBeNull();
});

test('removes one of two reminders with a double tap', async () => {
  await launchOnNewEvent();

  await tapControl('button', /^Remove reminder/, FIRST_TAP);
  await tapControl('button', /^Remove reminder/, SECOND_TAP);

  expect(screen.queryAllByRole('button', { name: /^Remove reminder/ })).toHaveLength(1);
});

test('saves nothing when a closing sheet uncovers Save', async () => {
  const { runtime } = await launchOnNewEvent();
  await pressControl('radio', 'Custom');
  await enterText('Title', 'Jashan');
  await pressButton('Add a reminder');

  await tapControl('radio', '1 week before', FIRST_TAP);
  await tapControl('button', 'Save', SECOND_TAP);

  expect(getStoredEvents(runtime)).toEqual([]);
});

test('moves two months with a double tap on the arrow', async () => {
  await launchApp();
  await openTab('Calendar');

  await tapControl('button', 'Next month', FIRST_TAP);
  await tapControl('button', 'Next month', SECOND_TAP);

  expect(screen.getByText('October 2024')).toBeVisible();
});
