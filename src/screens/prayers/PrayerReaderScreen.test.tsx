import { screen } from '@testing-library/react-native';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  performAction,
} from '../../../tests/support/launchApp';
import { HOUR_MS } from '../../features/calendar/durations';
import { COLORS_BY_SCHEME } from '../../theme/colors';

const ASHEM_VOHU_LINE = 'Ashem vohu vahishtem asti,';
const COLORS = COLORS_BY_SCHEME.light;

async function openPrayer(groupName, name, options) {
  const app = await launchApp(options);
  await openTab('Prayers');
  await pressButton(groupName);
  await pressButton(name);
  return app;
}

async function jumpToEntry(name) {
  await pressButton(/^Contents/);
  await pressControl('radio', name);
}

describe('text', () => {
  test('is followed by its meaning', async () => {
    await openPrayer('Waking', /^Ashem Vohu/);

    expect(screen.getByText(/^Righteousness is the highest good/)).toBeOnTheScreen();
  });

  test('styles an instruction apart from the recited words', async () => {
    await openPrayer('Waking', /^Kusti prayers/);

    expect(screen.getByText(/^Wash your hands/)).toHaveStyle({ color: COLORS.accent });
    expect(screen.getByText('Kem nā Mazdā')).toHaveStyle({ color: COLORS.text });
  });

  test('styles an undertone passage apart from the other words', async () => {
    await openPrayer('Illness', /^Hom Yasht/);

    await jumpToEntry('Passage 15');

    expect(screen.getByText('awazunie mardum,')).toHaveStyle({ color: COLORS.textSecondary });
  });

  test('says that a daytime prayer is not said at night', async () => {
    await openPrayer('Niyayeshes', /^Khorshed Niyayesh/, { now: '2024-08-15T21:00:00+05:30' });

    expect(screen.getByText('This prayer is not said in Aiwisruthrem Geh.')).toBeOnTheScreen();
  });

  test.each([
    ['Roman, plain', 'ushta asti, ushta ahmai,'],
    ['Gujarati', 'ઉશ્તા અસ્તી, ઉશ્તા અહ્માઈ,'],
  ])('follows the script "%s"', async (scriptName, expectedLine) => {
    await openPrayer('Waking', /^Ashem Vohu/);
    await pressButton('Prayer script');

    await pressControl('radio', scriptName);

    expect(screen.getByText(expectedLine)).toBeOnTheScreen();
  });
});

test.each([
  [['Add to favourites'], 1],
  [['Add to favourites', 'Remove from favourites'], 0],
])('after %j and a restart, Prayers has %d sections of favourites', async (labels, expectedCount) => {
  const { services } = await openPrayer('Waking', /^Hoshbam/);
  for (const label of labels) {
    await pressButton(label);
  }

  await restartApp(services);
  await openTab('Prayers');

  expect(screen.queryAllByRole('heading', { name: 'Favourites' })).toHaveLength(expectedCount);
});

test('resumes a recent prayer after a restart', async () => {
  const { services } = await openPrayer('Waking', /^Hoshbam/);
  await jumpToEntry('Passage 9');
  await restartApp(services);
  await openTab('Prayers');

  await pressButton(/% read$/);

  expect(screen.getByRole('button', { name: /^Contents/ })).toHaveTextContent(/Passage 9/);
});

test.each([
  [3, 'Roj Hormazd', 'roz Dādār Hormazd,'],
  [24, 'Roj Bahman', 'roz Bahman Ameshāspand,'],
])('a prayer that has been open for %d hours names %s', async (hourCount, _, expectedLine) => {
  const { services } = await openPrayer('Niyayeshes', /^Meher Niyayesh/);
  await jumpToEntry('Passage 45');

  await performAction(() => services.clock.advanceBy(hourCount * HOUR_MS));

  expect(screen.getByText(expectedLine)).toBeOnTheScreen();
});

describe('Tandorosti', () => {
  test('names only the living of the Naamgrahan', async () => {
    const { runtime } = await openPrayer('Illness', /^Doa Tandorosti/);
    const homi = { id: '1', title: 'ervad', name: 'Homi', isLiving: true, relative: null, eventId: null };
    const items = [homi, { ...homi, id: '2', name: 'Dara', isLiving: false }];
    await performAction(() => runtime.listStores.naamgrahan.updateState({ items }));

    await jumpToEntry('Passage 3');

    expect(screen.getByText(/^Ervad /)).toHaveTextContent('Ervad Homi,');
  });

  test('leads to the living names of the Naamgrahan when there are none', async () => {
    await openPrayer('Illness', /^Doa Tandorosti/);
    await jumpToEntry('Passage 3');

    await pressButton('Add your family’s names');

    expect(screen.getByRole('radio', { name: /living/i })).toBeChecked();
  });
});

describe('text size', () => {
  test('keeps a larger size after a restart', async () => {
    const { services } = await openPrayer('Waking', /^Ashem Vohu/);
    await pressButton('Larger text');

    await restartApp(services);
    await openTab('Prayers');
    await pressButton(/^Ashem Vohu/);

    expect(screen.getByText(ASHEM_VOHU_LINE)).toHaveStyle({ fontSize: 22 * 1.2, lineHeight: 33 * 1.2 });
  });

  test.each([
    { label: 'Smaller text', readerTextScale: 1, limit: 0.85 },
    { label: 'Larger text', readerTextScale: 1.6, limit: 1.8 },
  ])('$label stops at a scale of $limit', async ({ label, readerTextScale, limit }) => {
    await openPrayer('Waking', /^Ashem Vohu/, { settings: { readerTextScale } });

    await pressButton(label);

    expect(screen.getByText(ASHEM_VOHU_LINE)).toHaveStyle({ fontSize: 22 * limit });
    expect(screen.getByRole('button', { name: label })).toBeDisabled();
  });
});

describe('tap counter', () => {
  async function tapCounter(tapCount) {
    for (let index = 0; index < tapCount; index++) {
      await pressButton(/Tap after each one/);
    }
  }

  test('counts each tap', async () => {
    await openPrayer(/travel/, /for a journey/);

    await tapCounter(3);

    expect(screen.getByText('3 of 21')).toBeOnTheScreen();
  });

  test('stops at the target count', async () => {
    await openPrayer('Work', /before business/);

    await tapCounter(1);

    expect(screen.getByText('Complete')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /1 of 1/ })).toBeNull();
  });

  test.each([
    ['playSelection', 'an earlier', /travel/, /for a journey/],
    ['playSuccess', 'the last', 'Work', /before business/],
  ])('calls %s on %s tap', async (methodName, _, groupName, prayerName) => {
    const { services } = await openPrayer(groupName, prayerName);
    const playHaptic = jest.spyOn(services.haptics, methodName);

    await tapCounter(1);

    expect(playHaptic).toHaveBeenCalledTimes(1);
  });

  test('undoes the last tap', async () => {
    await openPrayer(/travel/, /for a journey/);
    await tapCounter(2);

    await pressButton('Undo last tap');

    expect(screen.getByText('1 of 21')).toBeOnTheScreen();
  });

  test('resets a complete count', async () => {
    await openPrayer('Work', /before business/);
    await tapCounter(1);

    await pressButton('Start again');

    expect(screen.getByText('0 of 1')).toBeOnTheScreen();
  });

  test('keeps the count when the text size changes', async () => {
    await openPrayer(/travel/, /for a journey/);
    await tapCounter(2);

    await pressButton('Larger text');

    expect(screen.getByText('2 of 21')).toBeOnTheScreen();
  });
});

test('keeps the screen awake while a prayer is open', async () => {
  const { services } = await openPrayer('Waking', /^Kusti prayers/);

  expect(services.display.state.isKeptAwake).toBe(true);
});

test('stops keeping the screen awake when the prayer is closed', async () => {
  const { services } = await openPrayer('Waking', /^Kusti prayers/);

  await pressButton('Back');

  expect(services.display.state.isKeptAwake).toBe(false);
});
