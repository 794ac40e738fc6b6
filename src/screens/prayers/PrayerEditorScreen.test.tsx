import { screen } from '@testing-library/react-native';
import {
  enterText,
  launchApp,
  openTab,
  pressButton,
  restartApp,
  performAction,
} from '../../../tests/support/launchApp';
import { buildLongestOwnPrayers, buildOwnPrayer } from '../../../tests/support/prayers';

const TEXT_LABEL = 'Words of the prayer';

async function openGroup(name, items = [], settings) {
  const app = await launchApp({ settings });
  await performAction(() => app.runtime.listStores.ownPrayers.updateState({ items }));
  await openTab('Prayers');
  await pressButton(name);
  return app;
}

async function addPrayer(text) {
  await pressButton('Add your own prayer');
  await enterText('Title', 'Family prayer');
  await enterText(TEXT_LABEL, text);
  await pressButton('Save');
}

test('keeps a prayer of 20,000 characters under its occasion after a restart', async () => {
  const { services } = await openGroup('Meals');
  await addPrayer('અ'.repeat(20_000));

  await restartApp(services);
  await openTab('Prayers');
  await pressButton('Meals');

  expect(screen.getByRole('button', { name: /^Family prayer/ })).toBeOnTheScreen();
});

test.each([
  ['an empty text', ' \n ', /^Type or paste the words/],
  ['20,001 characters', 'a'.repeat(20_001), /^Keep the prayer to 20,000 characters/],
])('refuses %s', async (_, text, expectedMessage) => {
  await openGroup('My prayers');

  await addPrayer(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('refuses a prayer for which the list has no room', async () => {
  await openGroup('My prayers', buildLongestOwnPrayers(32, 'અ'));

  await addPrayer('અ'.repeat(20_000));

  expect(screen.getByText(/^My prayers is full/)).toBeOnTheScreen();
});

test('keeps the text after a failed save', async () => {
  const { services } = await openGroup('My prayers');
  services.storage.failures.write = true;

  await addPrayer('First line');

  expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('First line');
});

test('asks before it discards typed text', async () => {
  await openGroup('My prayers');
  await pressButton('Add your own prayer');
  await enterText(TEXT_LABEL, 'First line');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows an own text in place of an omitted prayer', async () => {
  await openGroup('Sleep');
  await pressButton(/^Baj before sleep/);
  await pressButton('Add your own text');
  await enterText(TEXT_LABEL, 'From my priest');

  await pressButton('Save');

  expect(screen.getByText('From my priest')).toBeOnTheScreen();
});

test('does not transliterate an own text', async () => {
  await openGroup('My prayers', [buildOwnPrayer()], { prayerScript: 'gujarati' });

  await pressButton(/^Mamaiji/);

  expect(screen.getByText('First line')).toBeOnTheScreen();
});

describe('a stored prayer', () => {
  beforeEach(async () => {
    await openGroup('My prayers', [buildOwnPrayer()]);
    await pressButton(/^Mamaiji/);
    await pressButton('Edit this prayer');
  });

  test('can be edited', async () => {
    await enterText(TEXT_LABEL, 'Corrected line');

    await pressButton('Save');

    expect(screen.getByText('Corrected line')).toBeOnTheScreen();
  });

  test('can be deleted after a confirmation', async () => {
    await pressButton('Delete prayer');

    await pressButton('Delete');

    expect(screen.getByText('Keep your own prayers here')).toBeOnTheScreen();
  });
});
