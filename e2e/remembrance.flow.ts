import { expect, test } from '@playwright/test';
import { buildEvent } from '../dev/sampleEvents';
import { buildLink } from '../src/features/links/appLinks';
import { getButton, openApp, openTab, pressButton, selectOption } from './support/app';
import { enterText, openEvent, pickFieldValue } from './support/events';
import { openSearch } from './support/search';

const NOW = '2010-01-24T10:00:00+05:30';
const EVENT = buildEvent({ type: 'remembrance', title: 'Homi', date: '2010-01-23' });

test('a search for "funeral" leads to a notice with the Paidust’s time and place', async ({ page }) => {
  await openApp(page, { now: NOW });
  await openSearch(page, 'funeral');
  await pressButton(page, /^When someone has passed away/);
  await enterText(page, 'Their name', 'Homi');
  await pickFieldValue(page, 'Date of passing', '2010-01-23');
  await selectOption(page, 'No');
  await pressButton(page, 'Continue');
  await selectOption(page, 'Sun, 24 Jan');
  await pressButton(page, 'Confirm');

  await pressButton(page, /^Paidust/);
  await pickFieldValue(page, 'Time', '15:45');
  await enterText(page, 'Place', 'Doongerwadi');
  await pressButton(page, 'Save');
  await pressButton(page, 'Share the four days');

  expect(await page.evaluate(() => window.divo.fakes.sharing.sharedTexts[0])).toContain(
    'Paidust: Sun, 24 Jan\n3:45\u00a0pm · Doongerwadi',
  );
});

test('a reminder opens on its own row', async ({ page }) => {
  await openApp(page, { now: NOW, events: [EVENT] });

  await page.evaluate(
    url => window.divo.fakes.links.emit(url),
    buildLink({ screen: 'event', id: EVENT.id, observanceId: 'masiso' }),
  );

  await expect(getButton(page, /^Masiso/)).toBeInViewport({ ratio: 1 });
});

test('a changed date is in Agenda after a restart', async ({ page }) => {
  await openApp(page, { now: NOW, events: [EVENT] });
  await openEvent(page, EVENT);
  await pressButton(page, /^Dasmu/);
  await pickFieldValue(page, 'Date', '2010-01-24');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Dasmu/)).toContainText('changed');

  await page.reload();
  await openTab(page, 'Agenda');

  await expect(getButton(page, /^Homi/).nth(1)).toContainText('Dasmu');
});

test('the search field of the time zone stays still while its results change', async ({ page }) => {
  await openApp(page, { now: NOW, events: [EVENT] });
  await openEvent(page, EVENT);
  await pressButton(page, /^Paidust/);
  await pressButton(page, /^Time zone/);
  const searchField = page.getByLabel('Search for a city');
  const initialBox = await searchField.boundingBox();

  await searchField.fill('Toron');
  await getButton(page, /^Toronto/)
    .first()
    .waitFor();

  expect((await searchField.boundingBox())?.y).toBe(initialBox?.y);
});
