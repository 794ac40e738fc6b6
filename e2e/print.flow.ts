import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { buildEvent, buildSampleEvents } from '../dev/sampleEvents';
import { FIRE_TEMPLES } from '../src/data/fireTemples';
import { MAX_TITLE_LENGTH } from '../src/features/events/eventLimits';
import { getPageSize, PAPERS, type Paper } from '../src/features/print/paper';
import { LANGUAGES, type Language } from '../src/types/language';
import { LONDON } from '../tests/support/cities';
import { getButton, openApp, openFromMore, selectOption, type AppOptions } from './support/app';

const PAPER_LABELS: Record<Paper, string> = { a4: 'A4', letter: 'US Letter' };

/** August 2026 has six weeks, and its 14th has three festivals already. */
const FULLEST_DAY_EVENTS = [
  'Freny and Jamshed Billimoria',
  'બપાવાજી હોરમસજી દારૂવાલા',
  '<img src=x> & <b>Dinaz</b>',
  'W'.repeat(MAX_TITLE_LENGTH),
  'Navjote of Zarin and Cyrus at the Jeejeebhoy Dadabhoy Agiary, Colaba, and dinner',
].map(title => buildEvent({ title, date: '1964-08-14', repeat: 'yearlyGregorian' }));

/** Replaces the app in `page` with the HTML that it prints for 2026. */
async function openPrintedYear(page: Page, paper: Paper, language: Language, options: AppOptions) {
  await openApp(page, { now: '2026-08-01T10:00+05:30', ...options });
  await openFromMore(page, /^Print a calendar/);
  await selectOption(page, 'Year');
  await selectOption(page, PAPER_LABELS[paper]);
  await page.getByRole('switch', { name: 'Add the family’s dates' }).click();
  // The handle outlives the English label.
  const printButton = await getButton(page, 'Print or share a PDF').elementHandle();
  await page.evaluate(change => window.divo.runtime.settingsStore.updateState(change), { language });
  const [download] = await Promise.all([page.waitForEvent('download'), printButton?.click()]);
  const html = await readFile(await download.path(), 'utf8');
  await page.goto('about:blank');
  await page.setContent(html);
}

/** Prints `page`, and lists the width and height of each sheet in points. */
async function listSheetSizes(page: Page) {
  const pdfText = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  return [...pdfText.matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g)].map(([, width, height]) => ({
    widthPt: Math.round(Number(width)),
    heightPt: Math.round(Number(height)),
  }));
}

function listOverflowingTexts(page: Page): Promise<(string | null)[]> {
  return page
    .locator('.page, header, footer, [data-date]')
    .evaluateAll(boxes =>
      boxes
        .filter(box => box.scrollHeight > box.clientHeight || box.scrollWidth > box.clientWidth)
        .map(box => box.textContent),
    );
}

async function expectOneUnclippedSheetPerMonth(page: Page, paper: Paper) {
  expect(await listSheetSizes(page)).toEqual(Array(12).fill(getPageSize({ paper, orientation: 'portrait' })));
  expect(await listOverflowingTexts(page)).toEqual([]);
}

for (const language of LANGUAGES) {
  for (const paper of PAPERS) {
    test(`a year in ${language} on ${paper} prints a day of five events whole, a month to a sheet`, async ({
      page,
    }) => {
      await openPrintedYear(page, paper, language, {
        events: [...FULLEST_DAY_EVENTS, ...buildSampleEvents(100)],
      });

      await expectOneUnclippedSheetPerMonth(page, paper);
      for (const { title } of FULLEST_DAY_EVENTS) {
        await expect(page.locator('.page').nth(7)).toContainText(title);
      }
    });
  }

  test(`a year in ${language} with 500 events and every Salgreh keeps a month to a sheet`, async ({
    page,
  }) => {
    const settings = { city: LONDON, followedTempleIds: FIRE_TEMPLES.map(({ id }) => id) };
    await openPrintedYear(page, 'letter', language, { settings, events: buildSampleEvents(500) });
    // Endnotes have their own sheets, after the months.
    await page.addStyleTag({ content: '.endnotes { display: none; }' });

    await expectOneUnclippedSheetPerMonth(page, 'letter');
  });
}
