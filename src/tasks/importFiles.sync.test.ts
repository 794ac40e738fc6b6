import { buildEvent } from '../../dev/sampleEvents';
import { exportBackup, importCalendar, restoreBackup } from '../../tests/support/fileActions';
import {
  createBackend,
  createConflict,
  createPhone,
  createPhonePair,
  describeTrash,
  openPhone,
  OTHER_LOGIN,
  summarizePhone,
  syncInOrder,
} from '../../tests/support/syncPhone';
import { buildIcs } from '../../tests/support/transfer';
import { DAY_MS, MINUTE_MS } from '../features/calendar/durations';

const EVENT = buildEvent({ title: 'Original' });
const EDITED_EVENT = { ...EVENT, title: 'Edited' };

describe('a restore', () => {
  /** Phone A makes a backup before and after an edit, which it has not synced yet. */
  async function createTwoBackups() {
    const { backend, phoneA, phoneB } = await createPhonePair([EVENT]);
    const olderBackup = await exportBackup(phoneA);
    phoneA.services.clock.advanceBy(MINUTE_MS);
    await phoneA.saveEvent(EDITED_EVENT);
    return { backend, phoneA, phoneB, olderBackup, newerBackup: await exportBackup(phoneA) };
  }

  test('of a newer backup replaces what an older backup added', async () => {
    const { olderBackup, newerBackup } = await createTwoBackups();
    const { phoneA, phoneB } = await createPhonePair([buildEvent({ title: 'Unrelated' })]);
    await restoreBackup(phoneA, olderBackup);
    await phoneA.runSync();

    await restoreBackup(phoneA, newerBackup, [EVENT.id]);
    await syncInOrder(phoneA, phoneB);

    expect(summarizePhone(phoneB)).toEqual({ events: ['Edited', 'Unrelated'], copies: [] });
  });

  test("keeps the phone's version although the backup was made with a clock set ahead", async () => {
    const phone = await createPhone(createBackend());
    phone.services.clock.advanceBy(400 * DAY_MS);
    await phone.saveEvent(EVENT);
    const backup = await exportBackup(phone);
    phone.services.clock.advanceBy(-400 * DAY_MS);
    await phone.saveEvent(EDITED_EVENT);

    await restoreBackup(phone, backup);

    expect(summarizePhone(phone).events).toEqual(['Edited']);
  });

  test('undoes a mistaken edit on every phone', async () => {
    const { phoneA, phoneB, olderBackup } = await createTwoBackups();
    await syncInOrder(phoneA, phoneB);

    await restoreBackup(phoneB, olderBackup, [EVENT.id]);
    await syncInOrder(phoneB, phoneA);

    expect(summarizePhone(phoneA)).toEqual({ events: ['Original'], copies: [] });
  });

  test('moves the version that it replaces to the trash', async () => {
    const { phoneA, olderBackup } = await createTwoBackups();

    await restoreBackup(phoneA, olderBackup, [EVENT.id]);

    expect(describeTrash(phoneA)).toEqual(['Edited: replaced']);
  });

  test('brings back an event whose deletion the phone has received', async () => {
    const { phoneA, phoneB, olderBackup } = await createTwoBackups();
    await phoneA.eventStore.deleteEvents([EVENT.id]);
    await syncInOrder(phoneA, phoneB);

    await restoreBackup(phoneB, olderBackup);
    await syncInOrder(phoneB, phoneA);

    expect(summarizePhone(phoneA)).toEqual({ events: ['Original'], copies: [] });
  });

  test("before signing in does not displace the account's version", async () => {
    const { backend, phoneA, olderBackup } = await createTwoBackups();
    await phoneA.runSync();
    const newPhone = await createPhone(backend);
    newPhone.services.clock.advanceBy(5 * MINUTE_MS);

    await restoreBackup(newPhone, olderBackup);
    await newPhone.signIn();

    expect(summarizePhone(newPhone)).toEqual({ events: ['Edited'], copies: ['Original'] });
  });
});

describe('a conflict copy in a backup', () => {
  const OPEN_CONFLICT = { events: ['Edit A'], copies: ['Edit B'] };

  async function restoreConflict() {
    const conflict = await createConflict(EVENT);
    const backup = await exportBackup(conflict.phoneA);
    const newPhone = await createPhone(conflict.backend);
    await restoreBackup(newPhone, backup);
    return { ...conflict, backup, newPhone };
  }

  test('is stored as a conflict copy', async () => {
    const { newPhone } = await restoreConflict();

    expect(summarizePhone(await openPhone(newPhone.services))).toEqual(OPEN_CONFLICT);
  });

  test('can be resolved while signed out', async () => {
    const { newPhone, copyId } = await restoreConflict();

    await newPhone.eventStore.resolveConflict(copyId, 'keepBoth');

    expect(summarizePhone(newPhone)).toEqual({ events: ['Edit A', 'Edit B'], copies: [] });
  });

  test('is not repeated by signing in to the account that has it', async () => {
    const { newPhone } = await restoreConflict();

    await newPhone.signIn();

    expect(summarizePhone(newPhone)).toEqual(OPEN_CONFLICT);
  });

  test('survives a sign-out from an account that does not have it', async () => {
    const { newPhone } = await restoreConflict();
    await newPhone.signIn(OTHER_LOGIN);

    await newPhone.account.signOut('hold');
    await newPhone.signIn(OTHER_LOGIN);

    expect(summarizePhone(newPhone)).toEqual(OPEN_CONFLICT);
  });

  test.each(['useCopy', 'keepBoth'])('is not restored again after the choice %s', async choice => {
    const { newPhone, copyId, backup } = await restoreConflict();
    await newPhone.eventStore.resolveConflict(copyId, choice);

    await restoreBackup(newPhone, backup);

    expect(summarizePhone(newPhone).copies).toEqual([]);
  });
});

describe('an untouched import', () => {
  const CALENDAR_TEXT = buildIcs(
    ['UID:first', 'SUMMARY:Frenny', 'DTSTART;VALUE=DATE:20250627'],
    ['UID:second', 'SUMMARY:Dentist', 'DTSTART;VALUE=DATE:20250628'],
  );
  const CORRECTED_CALENDAR = { events: ['Freny'], copies: [] };

  /** Phone A corrects one event and deletes the other, without syncing. A signed-out phone then imports the file. */
  async function importOnTwoPhones() {
    const { backend, phoneA } = await createPhonePair();
    const [misspeltEvent, deletedEvent] = await importCalendar(phoneA, CALENDAR_TEXT);
    await phoneA.saveEvent({ ...misspeltEvent, title: 'Freny' });
    await phoneA.eventStore.deleteEvents([deletedEvent.id]);
    const newPhone = await createPhone(backend);
    newPhone.services.clock.advanceBy(MINUTE_MS);
    await importCalendar(newPhone, CALENDAR_TEXT);
    return { phoneA, newPhone, misspeltEvent };
  }

  test('loses to a correction and a deletion in the account', async () => {
    const { phoneA, newPhone } = await importOnTwoPhones();
    await phoneA.runSync();

    await newPhone.signIn();

    expect(summarizePhone(newPhone)).toEqual(CORRECTED_CALENDAR);
  });

  test('loses to a correction and a deletion that reach the account after it', async () => {
    const { phoneA, newPhone } = await importOnTwoPhones();
    await newPhone.signIn();

    await syncInOrder(phoneA, newPhone);

    expect(summarizePhone(newPhone)).toEqual(CORRECTED_CALENDAR);
  });

  test('loses to a correction and a deletion that wait on the same phone', async () => {
    const { phoneA } = await importOnTwoPhones();
    await phoneA.account.signOut('hold');
    await importCalendar(phoneA, CALENDAR_TEXT);

    await phoneA.signIn();

    expect(summarizePhone(phoneA)).toEqual(CORRECTED_CALENDAR);
  });

  test('moves to the trash when it loses', async () => {
    const { phoneA, newPhone } = await importOnTwoPhones();
    await phoneA.runSync();

    await newPhone.signIn();

    expect(describeTrash(newPhone)).toEqual(['Dentist: deletedElsewhere', 'Frenny: replaced']);
  });

  test('moves to the trash when a backup that another phone restored replaces it', async () => {
    const backend = createBackend();
    const [phoneA, phoneB] = [await createPhone(backend), await createPhone(backend)];
    const oldPhone = await createPhone(backend);
    const [importedEvent] = await importCalendar(phoneA, CALENDAR_TEXT);
    await phoneA.signIn();
    await oldPhone.saveEvent({ ...importedEvent, title: 'Backed up' });
    await restoreBackup(phoneB, await exportBackup(oldPhone));

    await phoneB.signIn();
    await phoneA.runSync();

    expect(describeTrash(phoneA)).toEqual(['Frenny: replaced']);
  });

  describe('and a deletion made while signed out', () => {
    async function deleteBeforeSignIn() {
      const backend = createBackend();
      const [phoneA, phoneB] = [await createPhone(backend), await createPhone(backend)];
      const [, deletedEvent] = await importCalendar(phoneA, CALENDAR_TEXT);
      await phoneA.eventStore.deleteEvents([deletedEvent.id]);
      await importCalendar(phoneB, CALENDAR_TEXT);
      return { phoneA, phoneB };
    }

    test('the deletion wins when it reaches the account first', async () => {
      const { phoneA, phoneB } = await deleteBeforeSignIn();
      await phoneA.signIn();

      await phoneB.signIn();
      await phoneA.runSync();

      expect(summarizePhone(phoneA)).toEqual({ events: ['Frenny'], copies: [] });
    });

    test('the event returns with a notice when the account already has it', async () => {
      const { phoneA, phoneB } = await deleteBeforeSignIn();
      await phoneB.signIn();

      await phoneA.signIn();

      expect(phoneA.getState().resurrectedEvents).toMatchObject([{ title: 'Dentist' }]);
    });
  });

  test('competes as any edit does once it is edited', async () => {
    const { phoneA, newPhone, misspeltEvent } = await importOnTwoPhones();
    await phoneA.runSync();
    await newPhone.saveEvent({ ...misspeltEvent, title: 'Freny Aunty' });

    await newPhone.signIn();

    expect(summarizePhone(newPhone)).toEqual({ events: ['Freny Aunty'], copies: ['Freny'] });
  });

  test('made while signed in adds an event whose deletion the phone has received', async () => {
    const { phoneA, newPhone } = await importOnTwoPhones();
    await phoneA.runSync();
    await newPhone.signIn();

    await importCalendar(newPhone, CALENDAR_TEXT);
    await syncInOrder(newPhone, phoneA);

    expect(summarizePhone(phoneA)).toEqual({ events: ['Dentist', 'Freny'], copies: [] });
  });
});
