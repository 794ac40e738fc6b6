import { screen } from '@testing-library/react-native';
import { launchApp, openTab, pressButton, restartApp } from '../../../tests/support/launchApp';
import { COLORS_BY_SCHEME } from '../../theme/colors';

const ASHEM_VOHU_LINE = 'Ashem vohu vahishtem asti,';

async function openPrayer(name, options) {
  const app = await launchApp(options);
  await openTab('Prayers');
  await pressButton(name);
  return app;
}

describe('text', () => {
  test('shows the Kusti prayers as one sequence, followed by the meaning', async () => {
    await openPrayer(/^Kusti prayers/);

    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
      'Prayer',
      'Kusti prayers',
      'Kem Na Mazda',
      'Nirang-i Kusti (Ahura Mazda Khodae)',
      'Jasa Me Avanghe Mazda',
      'Meaning',
    ]);
  });

  test('styles an instruction apart from the sacred words', async () => {
    await openPrayer(/^Kusti prayers/);

    expect(screen.getByText('Tie the two back knots')).toHaveStyle({ color: COLORS_BY_SCHEME.light.accent });
    expect(screen.getByText('Staomi ashem.')).toHaveStyle({ color: COLORS_BY_SCHEME.light.text });
  });

  test('collapses a counted prayer initially', async () => {
    await openPrayer(/^Kem Na Mazda/);

    expect(screen.queryByText(ASHEM_VOHU_LINE)).toBeNull();
  });

  test('expands a counted prayer on a press', async () => {
    await openPrayer(/^Kem Na Mazda/);

    await pressButton('Ashem Vohu (1)');

    expect(screen.getByRole('button', { name: 'Ashem Vohu (1)' })).toBeExpanded();
    expect(screen.getByText(ASHEM_VOHU_LINE)).toBeOnTheScreen();
  });

  test('shows the dedication of the current Gah inside the Sarosh Baj', async () => {
    await openPrayer(/^Sarosh Baj/, { now: '2024-08-15T17:00:00+05:30' });

    expect(screen.getByText('Uzayeirinai')).toBeOnTheScreen();
  });
});

describe('text size', () => {
  test('keeps a larger size after a restart', async () => {
    const { services } = await openPrayer(/^Ashem Vohu/);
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
    await openPrayer(/^Ashem Vohu/, { settings: { readerTextScale } });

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
    await openPrayer(/for a journey/);

    await tapCounter(3);

    expect(screen.getByText('3 of 21')).toBeOnTheScreen();
  });

  test('stops at the target count', async () => {
    await openPrayer(/before business/);

    await tapCounter(1);

    expect(screen.getByText('Complete')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /1 of 1/ })).toBeNull();
  });

  test('plays the success haptic on the last tap and the selection haptic on the others', async () => {
    const { services } = await openPrayer(/crossing a river/);
    const playSelection = jest.spyOn(services.haptics, 'playSelection');
    const playSuccess = jest.spyOn(services.haptics, 'playSuccess');

    await tapCounter(13);

    expect(playSelection).toHaveBeenCalledTimes(12);
    expect(playSuccess).toHaveBeenCalledTimes(1);
  });

  test('undoes the last tap', async () => {
    await openPrayer(/for a journey/);
    await tapCounter(2);

    await pressButton('Undo last tap');

    expect(screen.getByText('1 of 21')).toBeOnTheScreen();
  });

  test('resets a complete count', async () => {
    await openPrayer(/before business/);
    await tapCounter(1);

    await pressButton('Start again');

    expect(screen.getByText('0 of 1')).toBeOnTheScreen();
  });

  test('keeps the count when the text size changes', async () => {
    await openPrayer(/for a journey/);
    await tapCounter(2);

    await pressButton('Larger text');

    expect(screen.getByText('2 of 21')).toBeOnTheScreen();
  });
});

test('keeps the screen awake while a prayer is open', async () => {
  const { services } = await openPrayer(/^Kusti prayers/);

  expect(services.display.state.isKeptAwake).toBe(true);
});

test('stops keeping the screen awake when the prayer is closed', async () => {
  const { services } = await openPrayer(/^Kusti prayers/);

  await pressButton('Back');

  expect(services.display.state.isKeptAwake).toBe(false);
});
