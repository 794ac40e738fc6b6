import type { Page } from '@playwright/test';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { getButton, openFromMore } from './app';

export async function openNotifications(page: Page) {
  await openFromMore(page, /^Notifications/);
}

export async function openFestival(page: Page, name: RegExp) {
  await openFromMore(page, /^Festivals/);
  await getButton(page, name).first().click();
}

export async function followLowerTemple(page: Page) {
  await openFromMore(page, /^Fire temples/);
  await page.getByRole('switch').nth(8).click();
}

/** Changes the phone's notification settings, and returns to the app. */
export async function setSystemState(page: Page, state: Partial<FakeServices['pushGateway']['state']>) {
  await page.evaluate(change => {
    Object.assign(window.divo.fakes.pushGateway.state, change);
    window.divo.fakes.appState.emit(true);
  }, state);
}
