import type { Page } from '@playwright/test';
import { buildEvent } from '../dev/sampleEvents';
import { SAMPLE_NAAMGRAHAN } from '../dev/sampleNaamgrahan';
import { openFromMore, pressButton, selectOption } from './support/app';
import { selectFieldOption } from './support/events';
import { defineScene } from './support/scenes';

const EVENT = buildEvent({ type: 'remembrance', title: 'Homi Daruwalla', date: '2010-01-23' });

async function openNaamgrahan(page: Page, entries = SAMPLE_NAAMGRAHAN) {
  await page.evaluate(items => window.divo.runtime.listStores.naamgrahan.updateState({ items }), entries);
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
