import { expect, test, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { buildSampleCalendar } from '../dev/sampleCalendar';
import { buildEvent, buildSampleEvents } from '../dev/sampleEvents';
import { buildSampleWorkbook } from '../dev/sampleWorkbook';
import { getButton, getVisibleText, openApp, openTab, pressButton } from './support/app';
import { openTransfer, pickFile } from './transfer.support';

const GOOGLE_TEXT = readFileSync('tests/fixtures/google-style.ics', 'utf8');

async function downloadFile(page: Page, buttonName: string): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return readFileSync(await download.path(), 'utf8');
}

test('exports an all-day event on its own date from a phone in Kolkata', async ({ page }) => {
  await openApp(page, { events: [buildEvent({ date: '2025-12-29', repeat: 'none' })] });
  await openTransfer(page);

  await pressButton(page, /^Export your events/);

  expect(await downloadFile(page, 'Share')).toContain(
    'DTSTART;VALUE=DATE:20251229\r\nDTEND;VALUE=DATE:20251230',
  );
});

test('imports a calendar with the Roj birthday, and adds nothing the second time', async ({ page }) => {
  await openApp(page, { now: '2024-08-04T10:00:00+05:30' });
  await openTransfer(page);

  await pickFile(page, /^Import from a file/, GOOGLE_TEXT);
  await page.getByRole('switch', { name: 'Add Roj birthdays' }).click();
  await pressButton(page, 'Add 3 events');
  await expect(getVisibleText(page, '3 events added')).toBeVisible();
  await page.reload();
  await openTab(page, 'Agenda');
  await expect(getButton(page, /Rustom's birthday.*Roj birthday.*turns 60/)).toBeVisible();

  await openTransfer(page);
  await pickFile(page, /^Import from a file/, GOOGLE_TEXT);
  await expect(getVisibleText(page, 'Nothing new to add')).toBeVisible();
});

test('takes 45 relatives from a workbook to Agenda in six taps', async ({ page }) => {
  const rows = buildSampleEvents(44).map(({ title, date }) => [title, { date }]);
  const workbook = buildSampleWorkbook({
    Family: [['Name', 'Birthday'], ['Soli Kaka', { date: '1964-08-20' }], ...rows],
  });
  await openApp(page, { now: '2024-08-04T10:00:00+05:30' });

  await openTransfer(page);
  await pickFile(page, /^Import from a file/, workbook);
  await pressButton(page, 'Add 45 events');
  await pressButton(page, 'Open Agenda');

  await expect(getButton(page, /Soli Kaka.*Roj birthday.*turns 60/)).toBeVisible();
});

test('shows progress while it imports 10,000 events', async ({ page }) => {
  await openApp(page);
  await openTransfer(page);
  const partialProgress = page.waitForFunction(() => {
    const percent = Number(document.querySelector('[aria-label=Progress]')?.getAttribute('aria-valuenow'));
    return percent > 0 && percent < 100;
  });

  await pickFile(page, /^Import from a file/, buildSampleCalendar(buildSampleEvents(10_000)));
  await partialProgress;
  await pressButton(page, 'Add 10,000 events');

  await expect(getVisibleText(page, '10,000 events added')).toBeVisible();
});

test("restores one phone's backup on another", async ({ page, browser }) => {
  await openApp(page, {
    events: [buildEvent({ title: 'રુસ્તમ 🪔', repeat: 'yearlyGregorian' })],
    settings: { reckoning: 'kadmi' },
  });
  await openTransfer(page);
  await pressButton(page, /^Make a backup/);
  const backupText = await downloadFile(page, 'Save to files');
  const newPhone = await browser.newPage();
  await openApp(newPhone);
  await openTransfer(newPhone);

  await pickFile(newPhone, /^Restore a backup/, backupText);
  await pressButton(newPhone, 'Restore');
  await pressButton(newPhone, 'Done');
  await pressButton(newPhone, 'Back');

  await expect(getButton(newPhone, /^Reckoning/)).toContainText('Kadmi');
  await openTab(newPhone, 'Agenda');
  await expect(getButton(newPhone, /રુસ્તમ 🪔/)).toBeVisible();
  await newPhone.close();
});
