import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, restartApp } from '../../../tests/support/launchApp';

const FULL_NOTICE = /Your phone is in another time zone/;

async function launchAndFoldNotice() {
  const { services } = await launchApp({ timeZone: 'America/Toronto' });
  await pressButton('Keep Mumbai time');
  return services;
}

test('keeps the time zone notice folded after a restart', async () => {
  const services = await launchAndFoldNotice();

  await restartApp(services);

  expect(screen.queryByText(FULL_NOTICE)).toBeNull();
});

test('unfolds the time zone notice on a tap', async () => {
  await launchAndFoldNotice();

  await pressButton('Showing Mumbai time');

  expect(screen.getByText(FULL_NOTICE)).toBeVisible();
});

test('unfolds the time zone notice for another city', async () => {
  await launchAndFoldNotice();

  await pressButton('City: Mumbai');
  await pressButton(/^Karachi/);

  expect(screen.getByText(FULL_NOTICE)).toBeVisible();
});
