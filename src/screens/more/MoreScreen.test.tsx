import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { launchApp, openTab, pressButton, pressControl, restartApp } from '../../../tests/support/launchApp';
import { COLORS_BY_SCHEME } from '../../theme/colors';

async function selectDarkTheme() {
  await openTab('More');
  await pressButton(/^Theme/);
  await pressControl('radio', 'Dark');
}

test('keeps the dark theme after a restart', async () => {
  const { services } = await launchApp();
  await selectDarkTheme();

  await restartApp(services);

  expect(screen.getByText('Mumbai')).toHaveStyle({ color: COLORS_BY_SCHEME.dark.brand });
});

test('reports a failed write and keeps the previous setting', async () => {
  const { services } = await launchApp();
  services.storage.failures.write = true;

  await selectDarkTheme();

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByRole('button', { name: /^Theme/ })).toHaveTextContent(/System/);
});

test('applies the theme to native controls', async () => {
  const { services } = await launchApp();

  await selectDarkTheme();

  expect(services.display.state.theme).toBe('dark');
});

test.each(['Today', 'Calendar', 'Agenda', 'Prayers', 'More'])(
  '%s renders the dark palette (acceptance check 12)',
  async tabName => {
    await launchApp();
    await selectDarkTheme();

    await openTab(tabName);

    const styles = screen.root
      .findAll(node => typeof node.type === 'string' && !isHiddenFromAccessibility(node))
      .map(node => StyleSheet.flatten(node.props.style) ?? {});
    const { light, dark } = COLORS_BY_SCHEME;
    const lightSurfaces = [light.background, light.surface, light.surfaceRaised];
    expect(styles.map(style => style.backgroundColor)).toContain(dark.background);
    expect(styles.filter(style => lightSurfaces.includes(style.backgroundColor))).toEqual([]);
    expect(styles.filter(style => style.color && !Object.values(dark).includes(style.color))).toEqual([]);
  },
);

test('states in About that no priest has proofread the prayers', async () => {
  await launchApp();
  await openTab('More');

  await pressButton(/^About/);

  expect(screen.getByText(/AI model wrote out.*No priest has proofread them/)).toBeOnTheScreen();
});

test('changes the prayer script without the language', async () => {
  const { runtime } = await launchApp();
  await openTab('More');
  await pressButton(/^Prayer script/);

  await pressControl('radio', /^Gujarati/);

  expect(runtime.settingsStore.getState()).toMatchObject({ prayerScript: 'gujarati', language: 'en' });
});
