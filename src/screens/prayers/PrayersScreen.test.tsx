import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, performAction } from '../../../tests/support/launchApp';
import { HOUR_MS } from '../../features/calendar/durations';

async function openPrayers(options) {
  const app = await launchApp(options);
  await openTab('Prayers');
  return app;
}

test('shows the number of daily prayers and the end of the Gah', async () => {
  await openPrayers();

  expect(screen.getByText(/^9 prayers · until 12:43/)).toBeOnTheScreen();
});

test('follows a change of Gah', async () => {
  const { services } = await openPrayers();

  await performAction(() => services.clock.advanceBy(3 * HOUR_MS));

  expect(screen.getByRole('heading', { name: 'Rapithwin Geh' })).toBeOnTheScreen();
});

test.each([
  ['a Roj', {}, /^Roj Hormazd invocation/],
  ['a Gatha day', { now: '2025-08-13T10:00:00+05:30' }, /^Muktad no Namaskar/],
  ['Poonam', { now: '2024-08-19T10:00:00+05:30' }, /^Mah Bokhtar Niyayesh/],
  [
    'a Fasli Roj',
    { now: '2025-03-22T10:00:00+05:30', settings: { reckoning: 'fasli' } },
    /^Roj Bahman invocation/,
  ],
  ['a Roj in Gujarati script', { settings: { nameScript: 'gujarati' } }, /^Roj હોરમઝદ invocation/],
])('lists the prayer of %s', async (_, options, expectedName) => {
  await openPrayers(options);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('opens the prayers of an occasion', async () => {
  await openPrayers();

  await pressButton('Waking');

  expect(screen.getByRole('button', { name: /^Nirang-i Gomez/ })).toBeOnTheScreen();
});

test.each([
  ['muktad', /^Framraot Ha/, 'Khshnaothra Ahurahe Mazdāo.'],
  ['pateti', /^Patet Pashemani/, 'From your book'],
])('the page of %s leads to its prayer', async (festivalId, name, expectedText) => {
  const { services } = await launchApp();
  await performAction(() => services.links.emit(`divo://festival/${festivalId}`));

  await pressButton(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
