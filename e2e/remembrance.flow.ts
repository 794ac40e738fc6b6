import { expect, test } from '@playwright/test';
import { buildEvent } from '../dev/sampleEvents';
import { getButton, openApp, openTab, pickValue, pressButton, selectOption } from './support/app';
import { openEvent, pickFieldValue, startEvent } from './support/events';

const NOW = '2010-01-24T10:00:00+05:30';

test('one date of death gives a schedule that can be shared', async ({ page }) => {
  await openApp(page, { now: NOW });
  await startEvent(page, 'Homi');
  await selectOption(page, 'Remembrance');
  await pickFieldValue(page, 'Date of passing', '2010-01-23');
  await selectOption(page, 'No');

  await pressButton(page, 'Save');
  await expect(getButton(page, /^Chhamsi Thu, 22 Jul 2010/)).toBeVisible();

  await pressButton(page, 'Share the dates');
  expect(await page.evaluate(() => window.divo.fakes.sharing.sharedTexts[0])).toContain(
    'Varsi: Sun, 23 Jan 2011',
  );
});

test('a changed date is in Agenda after a restart, and can be restored', async ({ page }) => {
  const event = buildEvent({ type: 'remembrance', title: 'Homi', date: '2010-01-23' });
  await openApp(page, { now: NOW, events: [event] });
  await openEvent(page, event);
  await pressButton(page, /^Dasmu/);
  await pickValue(page, '2010-01-24');
  await expect(getButton(page, /^Dasmu/)).toContainText('changed');

  await page.reload();
  await openTab(page, 'Agenda');
  await expect(getButton(page, /^Homi/).first()).toContainText('Dasmu');

  await pressButton(page, 'Homi Dasmu');
  await pressButton(page, 'Restore 1 February 2010');
  await expect(getButton(page, /^Dasmu/)).toContainText('Mon, 1 Feb 2010');
});
