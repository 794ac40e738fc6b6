import { screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/sampleEvents';
import { launchOnEvent } from '../../../tests/support/eventActions';
import { enterText, launchApp, pressButton } from '../../../tests/support/launchApp';

const now = '2027-01-08T03:00+05:30';
const ROJ_BIRTHDAY = buildEvent({ date: '2026-01-07', repeat: 'yearlyParsi' });
const REMEMBRANCE = buildEvent({ type: 'remembrance', date: '2027-01-05' });

test('Today names the Amas of the running Parsi day', async () => {
  await launchApp({ now });

  expect(screen.getByText('Amas')).toBeOnTheScreen();
});

test('Today lists a running Roj birthday once', async () => {
  await launchApp({ now, events: [ROJ_BIRTHDAY] });

  expect(screen.getByText(/^Roj birthday/)).toHaveTextContent('Roj birthday · turns 1 · until sunrise');
});

test('Event Detail lists a running Roj birthday', async () => {
  await launchOnEvent(ROJ_BIRTHDAY, { now });

  expect(screen.getByText('Thu, 7 Jan 2027 · until sunrise')).toBeOnTheScreen();
});

test('Search shows a running Roj birthday', async () => {
  await launchApp({ now, events: [ROJ_BIRTHDAY] });
  await pressButton('Search');

  await enterText('Search Divo', 'Rustom');

  expect(await screen.findByText('Roj birthday · turns 1')).toBeOnTheScreen();
});

test('a remembrance is on the Uthamna before dawn', async () => {
  await launchOnEvent(REMEMBRANCE, { now });

  expect(screen.getByText('Uthamna before dawn · today')).toBeOnTheScreen();
});

test('the page of Muktad shows the day number that Today shows', async () => {
  await launchApp({ now: '2024-08-08T04:30+05:30' });

  await pressButton(/Day 3 of 10/);

  expect(screen.getByText('Day 3 of 10, until sunrise')).toBeOnTheScreen();
});
