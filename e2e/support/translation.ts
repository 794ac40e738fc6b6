import { expect, type Page } from '@playwright/test';
import { listUntranslatedPhrases } from '../../tests/support/untranslatedText';

/** Long enough for the reminder task to reword the notifications that a screen lists. */
const TRANSLATION_TIMEOUT_MS = 10_000;

const pickedFileTexts = new WeakMap<Page, string>();

/** Counts `text` as the user's own, since a preview shows the events of a file before they are stored. */
export function recordPickedFile(page: Page, text: string) {
  pickedFileTexts.set(page, text);
}

async function listUserTexts(page: Page): Promise<string[]> {
  const enteredTexts = await page.evaluate(() => {
    const state = window.divo.runtime.eventStore.getState();
    const { lists, followers, notices } = window.divo.runtime.familyStore.getState();
    const records = [
      ...state.records.values(),
      ...window.divo.runtime.calendarStore.getState().followedEvents,
      ...state.trashEntries.map(({ content }) => content),
    ];
    const inputs = [...document.querySelectorAll<HTMLInputElement>(':is(input, textarea):not(#panel *)')];
    const ceremonies = records.flatMap(({ ceremonyDetails }) => Object.values(ceremonyDetails));
    const people = window.divo.runtime.listStores.naamgrahan.getState().items;
    return [
      ...records.flatMap(({ title, notes }) => [title, notes]),
      ...ceremonies.map(({ place }) => place ?? ''),
      ...people.flatMap(({ name, relative }) => [name, relative?.name ?? '']),
      ...lists.map(({ ownerName }) => ownerName),
      ...followers.map(({ displayName }) => displayName),
      ...notices.map(({ name }) => name),
      ...inputs.map(({ value }) => value),
    ];
  });
  return [...enteredTexts, pickedFileTexts.get(page) ?? ''];
}

/** Lists text nodes, placeholders and accessibility labels, apart from those of the preview's own controls. */
function listVisibleTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('body :not(#panel, #panel *, .picker)')]
      .filter(element => element.checkVisibility())
      .flatMap(element => [
        element.getAttribute('aria-label') ?? '',
        element.getAttribute('placeholder') ?? '',
        ...[...element.childNodes].filter(node => node instanceof Text).map(node => node.data),
      ])
      .filter(text => text !== ''),
  );
}

/** Switches the text and the prayers of the running app. */
export async function switchToGujarati(page: Page) {
  await page.evaluate(() =>
    window.divo.runtime.settingsStore.updateState({ language: 'gu', prayerScript: 'gujarati' }),
  );
}

export async function expectNoEnglish(page: Page) {
  const userTexts = await listUserTexts(page);
  await expect
    .poll(async () => listUntranslatedPhrases(await listVisibleTexts(page), userTexts), {
      message: 'Latin-script text that is neither from the catalog nor data',
      timeout: TRANSLATION_TIMEOUT_MS,
    })
    .toEqual([]);
}
