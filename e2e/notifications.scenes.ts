import type { Page } from '@playwright/test';
import { buildEvent } from '../dev/sampleEvents';
import { getButton, pressButton, type AppOptions } from './support/app';
import { followLowerTemple, openFestival, openNotifications, setSystemState } from './support/notifications';
import { defineScene } from './support/scenes';

const LONG_TITLE = 'Dinshawji and Shirinbai Sodabottleopenerwala’s wedding at Colaba Agiary, Mumbai.';

const options: AppOptions = {
  settings: { festivalReminders: [{ festivalId: 'khordad-sal', enabled: true, minutesBefore: 0 }] },
  events: [
    buildEvent({ date: '1964-08-17', repeat: 'yearlyGregorian', reminders: [780] }),
    buildEvent({ title: LONG_TITLE, type: 'anniversary', date: '1999-08-25', reminders: [780] }),
    buildEvent({ title: 'Freny', type: 'remembrance', date: '2010-01-23', reminders: [10_080] }),
  ],
};

async function openEndOfScreen(page: Page) {
  await openNotifications(page);
  await getButton(page, 'Send a test').scrollIntoViewIfNeeded();
}

defineScene('notifications', options, openNotifications);

defineScene('notifications-upcoming', options, openEndOfScreen);

defineScene('notifications-empty', {}, openEndOfScreen);

defineScene('notifications-off', { settings: { notificationsEnabled: false } }, openNotifications);

defineScene(
  'notifications-gujarati',
  { settings: { nameScript: 'gujarati', gahAlertIds: ['havan', 'aiwisruthrem'] } },
  openNotifications,
);

defineScene('notifications-denied', options, async page => {
  await setSystemState(page, { permission: 'denied' });
  await openNotifications(page);
});

defineScene('notifications-restrictions', options, async page => {
  await setSystemState(page, { restrictions: ['exactAlarms', 'battery', 'powerManager', 'hibernation'] });
  await openEndOfScreen(page);
});

defineScene('notifications-festival-toggle', options, async page => {
  await setSystemState(page, { permission: 'undetermined' });
  await openFestival(page, /Khordad Sal/);
  await getButton(page, /^When to remind/).scrollIntoViewIfNeeded();
});

defineScene('notifications-next-reminder', options, async page => {
  await openFestival(page, /Khordad Sal/);
  await page.getByRole('switch').evaluate(element => element.scrollIntoView());
});

defineScene('notifications-temple-denied', {}, async page => {
  await setSystemState(page, { permission: 'denied' });
  await followLowerTemple(page);
});

defineScene('notifications-lead-time', {}, async page => {
  await openNotifications(page);
  await pressButton(page, /^Usual reminder/);
});
