import { expect, test, type Page } from '@playwright/test';
import { buildEvent } from '../dev/sampleEvents';
import { getButton, getVisibleText, openApp, openTab, pressButton } from './support/app';
import { enterText, pickFieldValue, selectFieldOption, startEvent } from './support/events';
import { setSystemState } from './support/notifications';

function countPendingReminders(page: Page) {
  return page.evaluate(() => window.divo.fakes.pushGateway.pending.size);
}

test('acceptance check 3: a Roj birthday is in Agenda, Calendar and Search, and recurs after 365 days', async ({
  page,
}) => {
  await openApp(page);
  await startEvent(page, 'Test');
  await pickFieldValue(page, 'Date of birth', '2024-08-15');
  await selectFieldOption(page, 'Repeat', 'Yearly by Roj');
  await pressButton(page, 'Save');
  await expect(getButton(page, /Roj birthday · turns 1/)).toContainText('15 Aug 2025');

  await pressButton(page, 'Back');
  await expect(getButton(page, /^Test/)).toBeVisible();

  await openTab(page, 'Calendar');
  await expect(getButton(page, /15 August 2024.*1 event/)).toBeVisible();

  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('Test');
  await expect(getButton(page, /Test/)).toBeVisible();
});

test('acceptance check 4: an edit and a deletion update the list, and the reminder is cancelled', async ({
  page,
}) => {
  await openApp(page, { events: [buildEvent({ date: '2024-08-16', repeat: 'none', reminders: [0] })] });
  await openTab(page, 'Agenda');

  await pressButton(page, /^Rustom/);
  await pressButton(page, 'Edit');
  await enterText(page, 'Title', 'Rusi');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Rusi' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect.poll(() => countPendingReminders(page)).toBe(1);

  await pressButton(page, /^Rusi/);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Delete event');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'Agenda' })).toBeVisible();
  await expect(getVisibleText(page, 'Rusi')).toHaveCount(0);
  await expect.poll(() => countPendingReminders(page)).toBe(0);
});

test('acceptance check 8: with notifications denied, the event saves and the notice shows', async ({
  page,
}) => {
  await openApp(page);
  await setSystemState(page, { permission: 'denied' });
  await startEvent(page, 'Test');
  await pickFieldValue(page, 'Date of birth', '1969-07-27');

  await pressButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Test' })).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeInViewport();
});

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an event keeps its date and Roj across a restart', async ({ page }) => {
      await openApp(page);
      await startEvent(page, 'ફ્રેની 🎂');
      await pickFieldValue(page, 'Date of birth', '1969-07-27');
      await pressButton(page, 'Save');
      await expect(getButton(page, 'Edit')).toBeVisible();

      await page.reload();
      await getButton(page, /ફ્રેની 🎂/)
        .first()
        .click();

      await expect(getVisibleText(page, 'Sunday, 27 July 1969')).toBeVisible();
      await expect(getVisibleText(page, 'Roj Ardibehesht, Mah Aspandarmad')).toBeVisible();
    });
  });
}

test('the focused notes stay in view when the screen shrinks for a keyboard', async ({ page }) => {
  await openApp(page);
  await startEvent(page, 'Test');
  await enterText(page, 'Notes', 'Order sev');

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(page.getByRole('textbox', { name: 'Notes' })).toBeInViewport({ ratio: 0.9 });
  await expect(getButton(page, 'Save')).toBeInViewport();
});

test('Save scrolls to the first error', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await startEvent(page, '');
  await pickFieldValue(page, 'Date of birth', '1969-07-27');
  await enterText(page, 'Notes', 'a'.repeat(501));

  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Enter a title.')).toBeInViewport();

  await enterText(page, 'Title', 'Test');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, /^Keep the notes/)).toBeInViewport();
});
