import { expect, test } from '@playwright/test';
import { buildEvent } from '../dev/sampleEvents';
import { getButton, getVisibleText, openApp, pressButton } from './support/app';
import { followLowerTemple, openFestival, openNotifications, setSystemState } from './support/notifications';

// The preview shows its control panel only in a wide window.
test.use({ viewport: { width: 1100, height: 900 } });

const birthday = buildEvent({
  date: '1964-08-20',
  repeat: 'yearlyGregorian',
  reminders: [780],
  notes: 'Order sev',
});

test('fires a birthday reminder, and opens the event on a tap', async ({ page }) => {
  await openApp(page, { events: [birthday] });

  await pressButton(page, 'Fire next reminder');
  await pressButton(page, /^Tap: Rustom.*turns 60/);

  await expect(getVisibleText(page, 'Order sev')).toBeVisible();
});

test('fires the reminder of a festival that was turned on', async ({ page }) => {
  await openApp(page);
  await openFestival(page, /Khordad Sal/);

  await page.getByRole('switch', { name: 'Remind me' }).click();
  await pressButton(page, 'Fire next reminder');

  await expect(getButton(page, /^Tap: Khordad Sal Tuesday, 20 August/)).toBeVisible();
});

test('fires a Geh alert, and opens the prayers of that Geh on a tap', async ({ page }) => {
  await openApp(page);
  await openNotifications(page);

  await page.getByRole('switch', { name: 'Uzirin' }).click();
  await pressButton(page, 'Fire next reminder');
  await pressButton(page, /^Tap: Uzirin Geh/);

  await expect(page.getByRole('heading', { name: 'Prayers for Uzirin Geh', exact: true })).toBeVisible();
});

test('lists the reminders once permission is given', async ({ page }) => {
  await openApp(page, { events: [birthday] });
  await page.getByLabel('Notification permission').selectOption('undetermined');
  await openNotifications(page);

  await pressButton(page, 'Allow notifications');

  await expect(getVisibleText(page, 'Reminds Mon, 19 Aug, 7:00 pm')).toBeVisible();
});

test('shows the permission notice beside a temple that is far down the list', async ({ page }) => {
  await openApp(page);
  await setSystemState(page, { permission: 'denied' });

  await followLowerTemple(page);

  await expect(getButton(page, 'Open settings')).toBeInViewport({ ratio: 1 });
});
