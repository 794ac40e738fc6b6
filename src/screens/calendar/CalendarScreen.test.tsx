import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildEvent } from '../../../dev/sampleEvents';
import { setFontScale } from '../../../tests/support/fontScale';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  performAction,
} from '../../../tests/support/launchApp';

const YEAR_ERROR = 'Enter a year from 1900 to 2100, or from 1270 to 1468 YZ.';

async function openCalendar(options) {
  const app = await launchApp(options);
  await openTab('Calendar');
  return app;
}

function listDayButtons() {
  return screen.getAllByLabelText(/^\w+day, \d+ \w+ \d{4}/);
}

async function submitMonth(month, year) {
  await pressButton(/^August 2024/);
  await pressControl('radio', month);
  await enterText('Year', year);
  await pressButton('Show month');
}

test('shows Vahishtoisht and Pateti in Day Detail for 2025-08-14 (acceptance check 2)', async () => {
  await openCalendar({ now: '2025-08-01T10:00+05:30' });

  await pressButton(/^Thursday, 14 August 2025/);

  expect(screen.getByRole('button', { name: 'Gatha Vahishtoisht, 1394 YZ' })).toBeOnTheScreen();
  expect(screen.getByText('Pateti')).toBeOnTheScreen();
});

test('labels a cell with its Roj, festivals and events', async () => {
  await openCalendar({ events: [buildEvent({ date: '2024-08-15' })] });

  expect(
    screen.getByLabelText(
      'Thursday, 15 August 2024, Roj Hormazd, Mah Farvardin, Navroze, Agiary day, 1 event, today',
    ),
  ).toBeOnTheScreen();
});

test('marks Amas and Poonam', async () => {
  await openCalendar();

  expect(screen.getByLabelText(/^Sunday, 4 August.*Amas$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Monday, 19 August.*Poonam$/)).toBeOnTheScreen();
});

test('labels a day without meat', async () => {
  await openCalendar();

  expect(screen.getByLabelText(/^Friday, 16 August.*An-roja$/)).toBeOnTheScreen();
});

test.each(['Gathas', 'Mah Farvardin'])('marks the first day of the %s', async label => {
  await openCalendar();

  expect(screen.getByText(label, { includeHiddenElements: true })).toBeOnTheScreen();
});

test('draws the next month ahead, hidden from screen readers', async () => {
  await openCalendar();

  const cell = screen.getByLabelText(/^Sunday, 1 September/, { includeHiddenElements: true });

  expect(isHiddenFromAccessibility(cell)).toBe(true);
});

test('lists the rest of a busy month on request', async () => {
  const events = Array.from({ length: 20 }, () => buildEvent({ title: 'Freny', date: '2024-08-31' }));
  await openCalendar({ events });

  await pressButton('Show more');

  expect(screen.getAllByText('Freny')).toHaveLength(20);
});

test('lists a multi-day festival once under the grid', async () => {
  await openCalendar();

  expect(screen.getAllByText('Muktad')).toHaveLength(1);
});

test.each([
  [-120, 'September 2024'],
  [120, 'July 2024'],
  [-20, 'August 2024'],
])('after a swipe of %i shows %s', async (translationX, expectedTitle) => {
  await openCalendar();

  await performAction(() => fireGestureHandler(getByGestureTestId('page-swipe'), [{ translationX }]));

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('steps the week view by seven days from Sunday', async () => {
  await openCalendar();
  await pressControl('radio', 'Week');

  await pressButton('Next week');

  expect(listDayButtons()).toHaveLength(7);
  expect(listDayButtons()[0]).toHaveAccessibleName(/^Sunday, 18 August 2024/);
});

test('switches to the current week after paging back to the current month', async () => {
  await openCalendar();
  await pressButton('Next month');
  await pressButton('Previous month');

  await pressControl('radio', 'Week');

  expect(listDayButtons()[0]).toHaveAccessibleName(/^Sunday, 11 August 2024/);
});

test('names a remembrance observance in the week view', async () => {
  await openCalendar({ events: [buildEvent({ title: 'Rustom', type: 'remembrance', date: '2024-08-07' })] });

  await pressControl('radio', 'Week');

  expect(screen.getByLabelText(/^Friday, 16 August/)).toHaveTextContent(/Rustom · Dasmu/);
});

test('accepts a year in Gujarati digits', async () => {
  await openCalendar();

  await submitMonth('Jul', '૧૯૬૯');

  expect(screen.getByText('July 1969')).toBeOnTheScreen();
});

test('opens on the week view at a large text size', async () => {
  setFontScale(2);

  await openCalendar();

  expect(listDayButtons()).toHaveLength(7);
});

test('opens a chosen month', async () => {
  await openCalendar();

  await submitMonth('Jul', ' 1969 ');

  expect(screen.getByLabelText(/^Sunday, 27 July 1969, Roj Ardibehesht, Mah Aspandarmad/)).toBeOnTheScreen();
});

test('returns to today from a chosen month', async () => {
  await openCalendar();
  await submitMonth('Jul', ' 1969 ');

  await pressButton('Today');

  expect(screen.getByText('August 2024')).toBeOnTheScreen();
});

test('rejects a year outside the selectable range', async () => {
  await openCalendar();

  await submitMonth('Jul', '69');

  expect(screen.getByRole('alert')).toHaveTextContent(YEAR_ERROR);
});

test('announces a field error to a screen reader', async () => {
  await openCalendar();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await submitMonth('Jul', '69');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(YEAR_ERROR);
});

test('shares a day as text, without personal events', async () => {
  const { services } = await openCalendar({ events: [buildEvent({ date: '2024-08-15' })] });
  await pressButton(/^Thursday, 15 August 2024/);

  await pressButton('Share this date');

  expect(services.sharing.sharedTexts).toEqual([
    'Thursday, 15 August 2024\nRoj Hormazd, Mah Farvardin, 1394 YZ (Shenshai)\nNavroze',
  ]);
});

test('marks Amas on the day whose night holds the conjunction', async () => {
  await openCalendar({ now: '2027-01-08T10:00+05:30' });

  expect(screen.getByLabelText(/Amas/)).toHaveAccessibleName(/^Thursday, 7 January/);
});

describe('a week that spans two months', () => {
  beforeEach(async () => {
    await openCalendar();
    await submitMonth('Aug', '1987');
    await pressControl('radio', 'Week');
  });

  test('has its range as the title', () => {
    expect(screen.getByText('26 Jul to 1 Aug 1987')).toBeOnTheScreen();
  });

  test('shows the month on a row', () => {
    expect(listDayButtons()[0]).toHaveTextContent(/^26Jul/);
  });
});

test('opens a month of a Yazdegardi year', async () => {
  await openCalendar();

  await submitMonth('Jul', '1338 YZ');

  expect(screen.getByText('July 1969')).toBeOnTheScreen();
});

test.each([
  ['Previous month', 'Jan', '1900'],
  ['Next month', 'Dec', '2100'],
])('disables "%s" in %s %s', async (name, month, year) => {
  await openCalendar();

  await submitMonth(month, year);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each([
  ['Kadmi', 'under the Kadmi setting', { settings: { reckoning: 'kadmi' } }],
  ['Shenshai', 'beside a Kadmi event', { events: [buildEvent({ reckoning: 'kadmi' })] }],
])('names %s %s', async (name, _, options) => {
  await openCalendar(options);

  expect(screen.getByText(`1394 (${name})`, { exact: false })).toBeOnTheScreen();
});

test('shows the Kadmi date on the day of a Kadmi Roj birthday', async () => {
  await openCalendar({ events: [buildEvent({ date: '2023-08-16', reckoning: 'kadmi' })] });

  await pressButton(/^Thursday, 15 August 2024/);

  expect(screen.getByText('Roj Hormazd, Mah Ardibehesht, 1394 YZ (Kadmi)')).toBeOnTheScreen();
});
