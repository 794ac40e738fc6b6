import type { Page } from '@playwright/test';
import { pressButton } from './app';

export async function enterQuery(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
}

export async function openSearch(page: Page, query: string) {
  await pressButton(page, 'Search');
  await enterQuery(page, query);
}

export async function openSearchResult(page: Page, query: string, resultName: RegExp) {
  await openSearch(page, query);
  await pressButton(page, resultName);
}
