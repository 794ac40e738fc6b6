import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { buildEvent, buildSampleEvents } from '../dev/sampleEvents';
import type { EventContent } from '../src/types/event';
import { getVisibleText, pressButton, selectOption } from './support/app';
import { defineScene } from './support/scenes';
import { openTransfer, pickFile } from './transfer.support';

const LONG_TITLE =
  'Trip to Udvada and Sanjan with the whole Daruwalla and Billimoria families, leaving at dawn';
const CALENDAR_TEXT = readFileSync('tests/fixtures/google-style.ics', 'utf8').replace(
  'Trip to Udvada',
  LONG_TITLE,
);
const BACKUP_TEXT = readFileSync('tests/fixtures/backup-v1.json', 'utf8');

async function importCalendar(page: Page, text = CALENDAR_TEXT) {
  await openTransfer(page);
  await pickFile(page, /^Import a calendar/, text);
}

defineScene('transfer', { events: buildSampleEvents(24) }, openTransfer);

defineScene('transfer-no-events', {}, openTransfer);

defineScene('transfer-file-ready', {}, async page => {
  await openTransfer(page);
  await pressButton(page, /^Make a backup/);
});

defineScene('transfer-progress', {}, async page => {
  await page.evaluate(() => {
    const endlessFile = { name: 'file', byteCount: null, readText: () => new Promise<string>(() => {}) };
    window.divo.runtime.services.fileExchange.pickFile = async () => endlessFile;
  });
  await openTransfer(page);
  await pressButton(page, /^Import a calendar/);
});

defineScene('transfer-refusal', {}, page => importCalendar(page, BACKUP_TEXT));

defineScene('transfer-import', {}, importCalendar);

defineScene('transfer-import-roj', { settings: { nameScript: 'gujarati' } }, async page => {
  await importCalendar(page);
  await page.getByRole('switch', { name: 'Add the Roj birthday' }).click();
});

defineScene('transfer-import-uncertain-year', {}, async page => {
  await importCalendar(page, CALENDAR_TEXT.replaceAll('196408', '202408'));
  await page.getByRole('switch', { name: 'Add the Roj birthday' }).click();
});

defineScene('transfer-import-changes', {}, async page => {
  await importCalendar(page);
  await selectOption(page, /^With changes/);
  await getVisibleText(page, /^It lasts several days/).scrollIntoViewIfNeeded();
});

defineScene('transfer-import-skipped', {}, async page => {
  await importCalendar(page);
  await selectOption(page, /^Skipped/);
});

defineScene('transfer-import-finished', {}, async page => {
  await importCalendar(page);
  await pressButton(page, 'Add 3 events');
});

defineScene('transfer-restore', {}, async page => {
  await openTransfer(page);
  await pickFile(page, /^Restore a backup/, BACKUP_TEXT);
});

const EDITED_EVENTS = JSON.parse(BACKUP_TEXT).events.map((event: EventContent) =>
  buildEvent({ ...event, notes: 'Order sev and ravo' }),
);

defineScene('transfer-restore-differences', { events: EDITED_EVENTS.slice(0, 2) }, async page => {
  await openTransfer(page);
  await pickFile(page, /^Restore a backup/, BACKUP_TEXT);
  await page
    .getByRole('radio', { name: /^In the backup/ })
    .first()
    .click();
});
