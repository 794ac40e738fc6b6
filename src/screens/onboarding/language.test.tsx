import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import {
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../tests/support/launchApp';
import { GUJARATI } from '../../../tests/support/translators';

function renderOnGujaratiPhone() {
  const services = createFakeServices();
  services.deviceSettings.state.language = 'gu';
  return renderApp(services);
}

test('preselects the language of the phone', async () => {
  await renderOnGujaratiPhone();

  expect(screen.getByRole('radio', { name: 'ગુજરાતી' })).toBeChecked();
});

test('applies a selected language at once', async () => {
  await renderApp(createFakeServices());

  await pressControl('radio', 'ગુજરાતી');

  expect(screen.getByText(GUJARATI('onboarding.welcome.title'))).toBeOnTheScreen();
});

test('starts a Gujarati user with prayers in Gujarati script', async () => {
  const { runtime } = await renderOnGujaratiPhone();

  await pressButton(GUJARATI('onboarding.welcome.skip'));
  await pressButton(GUJARATI('onboarding.notifications.decline'));

  expect(runtime.settingsStore.getState().prayerScript).toBe('gujarati');
});

test('keeps the stored language when that of the phone changes', async () => {
  const { services } = await launchApp();
  services.deviceSettings.state.language = 'gu';

  await restartApp(services);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});
