import { screen } from '@testing-library/react-native';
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
