import { screen } from '@testing-library/react-native';
import { enterText, launchApp, openTab, pressButton, pressControl } from '../../../tests/support/launchApp';

async function openFestivals(options) {
  await launchApp(options);
  await openTab('More');
  await pressButton(/^Festivals/);
}

function listRows() {
  return screen.getAllByRole('button', { name: /Today|Tomorrow|Until sunrise|In \d+ days/ });
}

test('lists the festivals by their next occurrence', async () => {
  await openFestivals();

  expect(screen.getByRole('heading', { name: 'August 2024' })).toBeVisible();
  expect(listRows()[0]).toHaveTextContent(/^15AugNavroze.*Today$/);
  expect(listRows()[3]).toHaveTextContent(/^17AugRapithwin consecration.*In 2 days$/);
});

test('counts a festival that is under way as its next occurrence', async () => {
  await openFestivals({ now: '2024-08-07T10:00:00+05:30' });

  expect(listRows()[0]).toHaveTextContent(/Muktad.*Today, day 3 of 10$/);
});

test('keeps the festival of the running Parsi day until sunrise', async () => {
  await openFestivals({ now: '2024-08-16T05:00:00+05:30' });

  expect(listRows()[0]).toHaveTextContent(/Navroze.*Until sunrise$/);
});

test.each([
  ['english', /Bahman Roj.*Tomorrow$/],
  ['gujarati', /બહમન Roj.*Tomorrow$/],
])('lists the Roj celebrations in %s script', async (nameScript, expectedText) => {
  await openFestivals({ settings: { nameScript } });

  await pressControl('radio', 'The 30 Roj');

  expect(listRows()[1]).toHaveTextContent(expectedText);
});

test('opens a festival that was found by another spelling', async () => {
  await openFestivals();

  await enterText('Search festivals', 'mehregan');
  await pressButton(/Meher Parab/);

  expect(screen.getByRole('heading', { name: 'Meher Parab' })).toBeVisible();
});

test('says so when no festival matches', async () => {
  await openFestivals();

  await enterText('Search festivals', 'qqqqqq');

  expect(screen.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
});
