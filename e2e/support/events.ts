import type { Page } from '@playwright/test';
import { buildLink } from '../../src/features/links/appLinks';
import { openTab, pickValue, pressButton, selectOption } from './app';

export async function openEvent(page: Page, { id }: { id: string }) {
  await page.evaluate(url => window.divo.fakes.links.emit(url), buildLink({ screen: 'event', id }));
}

export async function enterText(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function startEvent(page: Page, title: string) {
  await openTab(page, 'Agenda');
  await pressButton(page, 'Add event');
  await enterText(page, 'Title', title);
}

export async function pickFieldValue(page: Page, label: string, value: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  await pickValue(page, value);
}

export async function selectFieldOption(page: Page, label: string, optionName: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  await selectOption(page, optionName);
}
