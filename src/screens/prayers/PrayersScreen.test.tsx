import { screen } from '@testing-library/react-native';
import { TROMSO } from '../../../tests/support/cities';
import { launchApp, openTab, pressButton, runAndSettle } from '../../../tests/support/launchApp';
import { HOUR_MS } from '../../features/calendar/durations';

async function openPrayers(options) {
  const app = await launchApp(options);
  await openTab('Prayers');
  return app;
}

function queryGahRow() {
  return screen.queryByRole('button', { name: /Now$/ });
}

function getDayRow() {
  return screen.getByRole('button', { name: /Today$/ });
}

test('shows the dedication of the current Gah with its end time', async () => {
  await openPrayers();

  expect(queryGahRow()).toHaveTextContent(/Havan Geh dedication.*Until 12:43/);
});

test('changes the dedication when the Gah changes', async () => {
  const { services } = await openPrayers();

  await runAndSettle(() => services.clock.advanceBy(3 * HOUR_MS));

  expect(queryGahRow()).toHaveTextContent(/Rapithwin Geh dedication/);
});

test('shows the dedication of Havan during Second Havan', async () => {
  await openPrayers({ now: '2025-04-01T14:00:00+05:30' });

  expect(queryGahRow()).toHaveTextContent(/Havan Geh dedication.*Second Havan/);
});

test('shows no current dedication on a polar day', async () => {
  await openPrayers({ now: '2026-06-21T12:00:00+02:00', settings: { city: TROMSO } });

  expect(queryGahRow()).toBeNull();
  expect(getDayRow()).toHaveTextContent(/invocation/);
});

test('opens the invocation of the current Roj', async () => {
  await openPrayers();

  await pressButton(/Today$/);

  expect(screen.getByRole('heading', { name: 'Roj Hormazd invocation' })).toBeOnTheScreen();
  expect(screen.getByText('Ameshanam Spentanam.')).toBeOnTheScreen();
});

test('shows the invocation of the previous Roj before sunrise', async () => {
  await openPrayers({ now: '2024-08-16T05:00:00+05:30' });

  expect(getDayRow()).toHaveTextContent(/Roj Hormazd invocation/);
});

test('shows the name of the Gatha on a Gatha day', async () => {
  await openPrayers({ now: '2025-08-14T10:00:00+05:30' });

  expect(getDayRow()).toHaveTextContent(/Gatha Vahishtoisht/);
});

test('follows the reckoning setting', async () => {
  await openPrayers({ now: '2025-03-22T10:00:00+05:30', settings: { reckoning: 'fasli' } });

  expect(getDayRow()).toHaveTextContent(/Roj Bahman invocation/);
});

test('follows the nameScript setting', async () => {
  await openPrayers({ settings: { nameScript: 'gujarati' } });

  expect(queryGahRow()).toHaveTextContent(/હાવન Geh dedication/);
  expect(getDayRow()).toHaveTextContent(/Roj હોરમઝદ invocation/);
});

test('groups the prayers under a heading for each occasion', async () => {
  await openPrayers();

  expect(screen.getByRole('heading', { name: 'Tying the kusti' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Work and travel' })).toBeOnTheScreen();
});

test('points to the Khordeh Avesta for the omitted prayers', async () => {
  await openPrayers();

  expect(screen.getByText('In your Khordeh Avesta')).toBeOnTheScreen();
  expect(screen.getByText('Nirang before sleep')).toBeOnTheScreen();
});

test('opens the prayer of a Gatha day through its detail page', async () => {
  await openPrayers({ now: '2025-08-14T10:00:00+05:30' });
  await pressButton(/Today$/);

  await pressButton(/^Muktad no Namaskar/);

  expect(screen.getByText('fravashayo yazamaide.')).toBeOnTheScreen();
});
