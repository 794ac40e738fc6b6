import { screen } from '@testing-library/react-native';
import { TROMSO } from '../../../tests/support/cities';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  performAction,
} from '../../../tests/support/launchApp';

async function openTimes(options) {
  const app = await launchApp(options);
  await pressButton(/ Geh, until/);
  return app;
}

async function openTimesForNewCity() {
  const { services } = await launchApp();
  services.network.emit(false);
  await pressButton(/^City/);
  await pressButton(/^Pune/);
  await pressButton(/ Geh, until/);
}

function listSlotLabels() {
  return screen.getAllByLabelText(/, (Good|Neutral|Bad)/).map(row => row.props['aria-label']);
}

test('highlights Havan at 10:00 (acceptance check 5)', async () => {
  await openTimes({ now: '2024-08-15T10:00+05:30' });

  expect(screen.getByLabelText('Havan, 6:20 am to 12:43 pm, now')).toHaveTextContent(/Now$/);
});

test('lists eight day slots from sunrise to sunset (acceptance check 5)', async () => {
  await openTimes({ now: '2024-08-15T10:00+05:30' });

  expect(screen.getByLabelText('Sunrise 6:20 am')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunset 7:06 pm')).toBeOnTheScreen();
  expect(listSlotLabels()[0]).toContain('6:20\u00a0am to');
  expect(listSlotLabels()[7]).toContain('to 7:06\u00a0pm');
});

test('does not label the times of the stored city approximate', async () => {
  await openTimes({ now: '2024-08-15T10:00+05:30' });

  expect(screen.queryByText('Approximate')).toBeNull();
});

test('starts a Wednesday with Labh, marked good (acceptance check 6)', async () => {
  await openTimes({ now: '2024-08-21T10:00+05:30' });

  expect(listSlotLabels()[0]).toMatch(/^Labh, .*, Good$/);
});

test('labels the times of a new city approximate while offline (acceptance check 7)', async () => {
  await openTimesForNewCity();

  expect(screen.getByText('Approximate')).toBeOnTheScreen();
  expect(listSlotLabels()).toHaveLength(16);
});

test('drops the approximate label on the next visit', async () => {
  await openTimesForNewCity();

  await pressButton('Back');
  await pressButton(/ Geh, until/);

  expect(screen.queryByText('Approximate')).toBeNull();
});

test('opens on the running Parsi day after midnight', async () => {
  await openTimes({ now: '2024-08-15T02:00+05:30' });

  expect(screen.getByText('Wed, 14 Aug 2024')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Ushahin.*now$/)).toBeOnTheScreen();
});

test('highlights nothing on another date', async () => {
  await openTimes();

  await pressButton('Next day');

  expect(screen.getByText('Fri, 16 Aug 2024')).toBeOnTheScreen();
  expect(screen.queryByText('Now')).toBeNull();
});

test('shows Second Havan on a picked date in Mah Avan', async () => {
  const { services } = await openTimes();
  services.dateTimePicker.queuedValues.push('2025-03-13');

  await pressButton(/^Thu, 15 Aug 2024/);

  expect(screen.getByText('Second Havan')).toBeOnTheScreen();
});

test.each(['2026-06-21', '2026-12-21'])('hides the periods in Tromsø on %s', async date => {
  await launchApp({ now: `${date}T11:00Z`, settings: { city: TROMSO } });
  await openTab('More');

  await pressButton(/^Times/);

  expect(screen.getByText('Sun times unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('Day Choghadiya')).toBeNull();
});

test('counts down to the end of the current Geh', async () => {
  const { services } = await openTimes({ now: '2024-08-15T10:00+05:30' });

  await performAction(() => services.clock.advanceBy(60_000));

  expect(screen.getByText('2 hr 42 min left')).toBeOnTheScreen();
});

test('turns on the alerts of both noon Gehs with the bell of Rapithwin', async () => {
  const { runtime } = await openTimes();

  await pressControl('switch', 'Alert when Rapithwin begins');

  expect(runtime.settingsStore.getState().gahAlertIds).toEqual(['rapithwin', 'secondHavan']);
});

test('turns off an alert with its bell', async () => {
  await openTimes({ settings: { gahAlertIds: ['havan'] } });

  await pressControl('switch', 'Alert when Havan begins');

  expect(screen.getByRole('switch', { name: 'Alert when Havan begins' })).not.toBeChecked();
});

test('offers to turn notifications on when an alert cannot arrive', async () => {
  await openTimes({ settings: { notificationsEnabled: false } });

  await pressControl('switch', 'Alert when Havan begins');

  expect(screen.getByRole('button', { name: /^Turn/ })).toBeOnTheScreen();
});
