import type { Page } from '@playwright/test';
import { buildEvent } from '../dev/sampleEvents';
import { TEST_LOGIN } from '../dev/testLogin';
import { signIn } from './support/account';
import { pressButton } from './support/app';
import { defineScene } from './support/scenes';

const EVENTS = [buildEvent({ title: 'Navjote of Zarin', type: 'navjote', time: '18:30' }), buildEvent()];

/** Deletes every event, and stores it again as a response from the server would. */
async function reviewLostDeletions(page: Page) {
  await page.goto(`${page.url()}&backend=memory`);
  await signIn(page, TEST_LOGIN);
  await page.evaluate(async () => {
    const { eventStore } = window.divo.runtime;
    const { session, records } = eventStore.getState();
    const savedRecords = [...records.values()];
    window.divo.fakes.network.emit(false);
    await eventStore.deleteEvents(savedRecords.map(({ id }) => id));
    await eventStore.commitInSession(session?.id ?? '', () => ({ session, savedRecords }));
  });
  await pressButton(page, 'Keep or delete');
}

defineScene('conflicts-lost-deletion', { events: EVENTS }, reviewLostDeletions);

defineScene('conflicts-choice-saved', { events: EVENTS }, async page => {
  await reviewLostDeletions(page);
  await page.getByRole('button', { name: 'Keep it' }).first().click();
});
