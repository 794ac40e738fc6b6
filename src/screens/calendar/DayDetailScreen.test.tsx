import { screen } from '@testing-library/react-native';
import { LONDON, MUMBAI, TROMSO } from '../../../tests/support/cities';
import { launchApp, openTab, pressButton } from '../../../tests/support/launchApp';
import { buildAgiaryTimetable } from '../../../tests/support/timetables';

async function openDay(name, options) {
  await launchApp(options);
  await openTab('Calendar');
  await pressButton(name);
}

test('shows the Geh times of the day', async () => {
  await openDay(/^Thursday, 15 August/);

  expect(screen.getByLabelText('Uzirin, 3:43 pm to 7:06 pm')).toBeOnTheScreen();
});

test("shows the Geh times of the Agiary's timetable", async () => {
  await openDay(/^Thursday, 15 August/, { settings: { timetable: buildAgiaryTimetable(MUMBAI) } });

  expect(screen.getByLabelText('Uzirin, 3:40 pm to 8:18 pm')).toBeOnTheScreen();
});

test('names the Geh that falls back to the sun', async () => {
  const timetable = buildAgiaryTimetable(LONDON, { uzirinMinuteOfDay: 18 * 60 });

  await openDay(/^Monday, 21 December/, { now: '2026-12-12T10:00Z', settings: { city: LONDON, timetable } });

  expect(screen.getByText(/^Uzirin follows the sun on this day/)).toBeOnTheScreen();
});

test('lists only the good Choghadiyas of a Wednesday', async () => {
  await openDay(/^Wednesday, 21 August/);

  const names = screen
    .getAllByText(/^(Udveg|Chal|Labh|Amrit|Kaal|Shubh|Rog)$/)
    .map(name => name.props.children);

  expect(names).toEqual(['Labh', 'Amrit', 'Shubh', 'Labh', 'Shubh', 'Amrit', 'Labh']);
});

test.each([
  ['Previous day', 'Gatha Vahishtoisht, 1393 YZ'],
  ['Next day', 'Roj Bahman, Mah Farvardin, 1394 YZ'],
])('"%s" leads from Navroze to %s', async (buttonName, expectedName) => {
  await openDay(/^Thursday, 15 August/);

  await pressButton(buttonName);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('says that a polar day has no times', async () => {
  await openDay(/^Monday, 21 December/, { now: '2026-12-21T11:00Z', settings: { city: TROMSO } });

  expect(screen.getByText('Sun times unavailable')).toBeOnTheScreen();
});
