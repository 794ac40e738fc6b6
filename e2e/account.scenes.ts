import type { Page } from '@playwright/test';
import { buildEvent, buildSampleEvents } from '../dev/sampleEvents';
import { TEST_LOGIN } from '../dev/testLogin';
import type { StoredEvent } from '../src/features/sync/replica';
import { enterCredentials, openAccount, signIn } from './support/account';
import { getVisibleText, openTab, pressButton, selectOption } from './support/app';
import { defineScene } from './support/scenes';

const EVENT = buildEvent({ title: 'Navjote of Zarin', type: 'navjote', time: '18:30', reminders: [60] });
const LONG_TITLE = 'Navjote of Zarin and Cyrus Billimoria at Jeejeebhoy Dadabhoy Agiary, Colaba 🪔🪔';
const CONFLICT_COPY = { id: buildEvent().id, originalEventId: EVENT.id, syncState: 'conflict' } as const;
const REJECTED_EDIT = {
  sessionId: 'session',
  editSequence: 1,
  rejection: { code: 'accountFull' },
} as const;

/** Scenes run without the emulators. */
function defineAccountScene(
  name: string,
  backendName: 'memory' | 'none',
  openScene: (page: Page) => Promise<void>,
) {
  defineScene(name, { events: [EVENT, ...buildSampleEvents(23)] }, async page => {
    await page.goto(`${page.url()}&backend=${backendName}`);
    await openScene(page);
  });
}

function defineSignedInScene(name: string, openScene?: (page: Page) => Promise<void>) {
  defineAccountScene(name, 'memory', async page => {
    await signIn(page, TEST_LOGIN);
    await openScene?.(page);
  });
}

/** Stores a variant of EVENT, as a response from the server would. */
async function storeVariant(page: Page, overrides: Partial<StoredEvent>) {
  await page.evaluate(
    async ([eventId, fields]) => {
      const { eventStore } = window.divo.runtime;
      await eventStore.commitInSession(eventStore.getState().session?.id ?? '', ({ session, records }) => ({
        session,
        savedRecords: [...records.values()]
          .filter(({ id }) => id === eventId)
          .map(record => ({ ...record, ...fields })),
      }));
    },
    [EVENT.id, overrides] as const,
  );
}

async function deleteEventOffline(page: Page) {
  await page.evaluate(async eventId => {
    window.divo.fakes.network.emit(false);
    await window.divo.runtime.eventStore.deleteEvents([eventId]);
  }, EVENT.id);
}

async function signUpWithMistypedAddress(page: Page) {
  await openAccount(page);
  await selectOption(page, 'New account');
  await enterCredentials(page, { ...TEST_LOGIN, email: 'freny@gmial.example' });
  await pressButton(page, 'Create account');
  await getVisibleText(page, 'Correct the address').scrollIntoViewIfNeeded();
}

defineAccountScene('account-unavailable', 'none', openAccount);

defineScene('account-sign-in', {}, openAccount);

defineScene('account-sign-up-errors', {}, async page => {
  await openAccount(page);
  await selectOption(page, 'New account');
  await enterCredentials(page, { email: 'freny@example', password: 'divo' });
  await pressButton(page, 'Create account');
});

defineAccountScene('account-wrong-password', 'memory', async page => {
  await openAccount(page);
  await enterCredentials(page, { ...TEST_LOGIN, password: 'incorrect' });
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Move and sign in');
});

defineAccountScene('account-move-events', 'memory', async page => {
  await openAccount(page);
  await enterCredentials(page, TEST_LOGIN);
  await pressButton(page, 'Sign in');
});

defineAccountScene('account-unconfirmed', 'memory', signUpWithMistypedAddress);

defineAccountScene('account-correct-address', 'memory', async page => {
  await signUpWithMistypedAddress(page);
  await pressButton(page, 'Correct the address');
});

defineScene('account-password-reset', {}, async page => {
  await openAccount(page);
  await pressButton(page, 'Forgot your password?');
});

defineSignedInScene('account-signed-in');

defineSignedInScene('account-offline', deleteEventOffline);

defineSignedInScene('account-sign-out', async page => {
  await deleteEventOffline(page);
  await pressButton(page, 'Sign out');
});

defineSignedInScene('account-delete', page => pressButton(page, 'Delete account'));

defineSignedInScene('account-revoked', async page => {
  await page.evaluate(() => window.divo.runtime.services.account?.auth.signOut());
  await pressButton(page, 'Sync now');
  await getVisibleText(page, 'Sign in again').waitFor();
});

defineSignedInScene('account-agenda-notices', async page => {
  await storeVariant(page, CONFLICT_COPY);
  await storeVariant(page, { pendingEdit: REJECTED_EDIT });
  await pressButton(page, 'Back');
  await openTab(page, 'Agenda');
});

defineSignedInScene('account-today-notice', async page => {
  await storeVariant(page, CONFLICT_COPY);
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
});

defineSignedInScene('account-event-notice', async page => {
  await storeVariant(page, CONFLICT_COPY);
  await page.evaluate(eventId => window.divo.fakes.links.emit(`divo://event/${eventId}`), EVENT.id);
  await getVisibleText(page, /^This event was changed/).waitFor();
});

defineSignedInScene('account-conflict', async page => {
  await storeVariant(page, { ...CONFLICT_COPY, time: '17:00', notes: 'અગિયારીમાં સાંજે' });
  await pressButton(page, 'Compare versions');
});

defineSignedInScene('account-conflict-deleted', async page => {
  await storeVariant(page, { ...CONFLICT_COPY, title: LONG_TITLE });
  await deleteEventOffline(page);
  await pressButton(page, 'Compare versions');
});

defineSignedInScene('account-conflict-settled', async page => {
  await storeVariant(page, CONFLICT_COPY);
  await pressButton(page, 'Compare versions');
  await pressButton(page, 'Dismiss');
});

defineSignedInScene('account-rejected', async page => {
  await storeVariant(page, { title: LONG_TITLE, pendingEdit: REJECTED_EDIT });
  await pressButton(page, 'See why');
});
