import { screen } from '@testing-library/react-native';
import { getStoredEvents, pickValue } from '../../../tests/support/eventActions';
import { enterText, launchApp, openTab, pressButton, pressControl } from '../../../tests/support/launchApp';

const TITLE = 'When someone has passed away';

async function enterNameAndDate(date) {
  const app = await launchApp({ now: '2010-01-24T07:30:00+05:30' });
  await openTab('More');
  await pressButton(TITLE);
  await enterText('Their name', 'Homi');
  await pickValue(app.services, /^Date of passing/, date);
  return app;
}

async function enterAnswers(date, sunriseAnswer) {
  const app = await enterNameAndDate(date);
  await pressControl('radio', sunriseAnswer);
  await pressButton('Continue');
  return app;
}

test('requires an answer to "before sunrise?"', async () => {
  await enterNameAndDate('2010-01-23');

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/Choose Yes or No/);
});

test('shows the Roj of the previous date for a death at 03:00', async () => {
  await enterAnswers('2010-01-24', 'Yes');

  expect(screen.getByText('Roj Dae-pa-Adar, Mah Shehrevar')).toBeOnTheScreen();
});

test('stores nothing until the Roj is confirmed', async () => {
  const { runtime } = await enterAnswers('2010-01-24', 'Yes');

  expect(getStoredEvents(runtime)).toEqual([]);
});

test('opens on today’s Paidust after a death at 23:00 last night', async () => {
  await enterAnswers('2010-01-23', 'No');

  await pressControl('radio', 'Sun, 24 Jan');
  await pressButton('Confirm');

  expect(screen.getByRole('button', { name: 'Paidust · today' })).toHaveTextContent(/Sun, 24 Jan 2010/);
});

test('reports a failed write', async () => {
  const { services } = await enterAnswers('2010-01-23', 'No');
  services.storage.failures.write = true;

  await pressButton('Confirm');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
});
