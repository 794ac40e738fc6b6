import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { buildEvent } from '../dev/sampleEvents';
import { SAMPLE_NAAMGRAHAN } from '../dev/sampleNaamgrahan';
import type { NaamgrahanEntry } from '../src/types/naamgrahan';
import { openFromMore, pressButton, selectOption } from './support/app';
import { selectFieldOption } from './support/events';
import { defineScene } from './support/scenes';
import { openTransfer, pickFile } from './transfer.support';

const EVENT = buildEvent({ type: 'remembrance', title: 'Homi Daruwalla', date: '2010-01-23' });

async function storeNames(page: Page, entries: NaamgrahanEntry[]) {
  await page.evaluate(items => window.divo.runtime.listStores.naamgrahan.updateState({ items }), entries);
}

async function openNaamgrahan(page: Page, entries = SAMPLE_NAAMGRAHAN) {
  await storeNames(page, entries);
  await openFromMore(page, /^Naamgrahan/);
}

defineScene('naamgrahan-empty', {}, page => openNaamgrahan(page, []));

defineScene('naamgrahan', {}, openNaamgrahan);

defineScene('naamgrahan-order', {}, async page => {
  await openNaamgrahan(page);
  await pressButton(page, 'Change the order');
});

defineScene('naamgrahan-editor', {}, async page => {
  await openNaamgrahan(page);
  await pressButton(page, /Osti Jerbai/);
});

defineScene('naamgrahan-request', { events: [EVENT] }, async page => {
  await openNaamgrahan(page);
  await pressButton(page, 'Share or print');
  await selectOption(page, 'Baj request');
  await selectFieldOption(page, 'Whose Baj\\?', EVENT.title);
});

defineScene('naamgrahan-restore-missing', {}, async page => {
  const backup = JSON.parse(readFileSync('tests/fixtures/backup-v1.json', 'utf8'));
  await openTransfer(page);
  await pickFile(page, /^Restore a backup/, JSON.stringify({ ...backup, naamgrahan: SAMPLE_NAAMGRAHAN }));
  await page.getByRole('radio', { name: /^Names and prayers/ }).click();
  await page.getByRole('checkbox', { name: /^Osti Freny/ }).click();
});

defineScene('naamgrahan-restore', {}, async page => {
  const backup = JSON.parse(readFileSync('tests/fixtures/backup-v1.json', 'utf8'));
  await storeNames(
    page,
    SAMPLE_NAAMGRAHAN.map(entry => ({ ...entry, isLiving: false })),
  );
  await openTransfer(page);
  await pickFile(page, /^Restore a backup/, JSON.stringify({ ...backup, naamgrahan: SAMPLE_NAAMGRAHAN }));
  await page
    .getByRole('radio', { name: /^In the backup/ })
    .first()
    .click();
});
