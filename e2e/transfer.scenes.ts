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
const FAMILY_TEXT = [
  'Name,Occasion,Date,Roj,Mah',
  'Soli Vakil,Birthday,23/07/1951',
  'Banoo Fui,Birthday,9 Sep',
  'Mamavaji,Baj,,Sarosh,Tir',
  'Jal Masa,Death,17/01/2006',
  'Soli and Mani,Wedding,31/11/1978',
].join('\n');
const BACKUP_TEXT = readFileSync('tests/fixtures/backup-v1.json', 'utf8');

async function importFile(page: Page, text = CALENDAR_TEXT) {
  await openTransfer(page);
  await pickFile(page, /^Import from a file/, text);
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
  await pressButton(page, /^Import from a file/);
});

defineScene('transfer-refusal', {}, page => importFile(page, BACKUP_TEXT));

defineScene('transfer-import', {}, async page => {
  await importFile(page, FAMILY_TEXT);
  await page.getByRole('checkbox', { name: /^Banoo Fui/ }).click();
});

defineScene('transfer-import-correction', {}, async page => {
  await importFile(page, CALENDAR_TEXT.replaceAll('196408', '190408'));
  await pressButton(page, "Correct Rustom's birthday");
});

defineScene(
  'transfer-import-difference',
  { events: [buildEvent({ title: 'Soli Vakil', date: '1951-07-25' })] },
  async page => {
    await importFile(page, FAMILY_TEXT);
    await selectOption(page, /^Different/);
    await selectOption(page, /^In the file/);
  },
);

defineScene('transfer-import-columns', {}, page =>
  importFile(page, 'Soli Vakil,23/07/1951,Pune\nBanoo Fui,9 Sep,Surat'),
);

defineScene('transfer-import-date-order', {}, page => importFile(page, 'Name,Born\nSoli Vakil,03/07/1951'));

defineScene('transfer-paste', {}, async page => {
  await openTransfer(page);
  await pressButton(page, /^Paste a list/);
});

defineScene('transfer-import-changes', {}, async page => {
  await importFile(page);
  await selectOption(page, /^To check/);
  await getVisibleText(page, /^It lasts several days/).scrollIntoViewIfNeeded();
});

defineScene('transfer-import-skipped', {}, async page => {
  await importFile(page, FAMILY_TEXT);
  await selectOption(page, /^Skipped/);
});

defineScene('transfer-import-finished', {}, async page => {
  await importFile(page);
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
