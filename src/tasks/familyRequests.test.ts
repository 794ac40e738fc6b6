import { buildEvent } from '../../dev/sampleEvents';
import {
  acceptCode,
  createCode,
  createFamily,
  createRelatives,
  restartFamilyPhone,
} from '../../tests/support/familyPhones';
import {
  createFailingInterceptor,
  forwardRequest,
  listTitles,
  OTHER_LOGIN,
  runBeforeResponse,
  syncInOrder,
} from '../../tests/support/syncPhone';
import { getFollowedEventId } from '../features/family/followedEvents';
import { compactEvent } from '../features/transfer/compactEvent';

const EVENT = buildEvent({ isShared: true });

function listCalendarTitles({ calendarStore }) {
  return listTitles(calendarStore.getState().events);
}

function listNotices({ familyStore }) {
  return familyStore.getState().notices.map(({ kind, name }) => `${kind}: ${name}`);
}

async function listFamilyKeys({ services }) {
  return (await services.storage.getAllKeys()).filter(key => key.startsWith('family'));
}

describe('a followed list', () => {
  test("receives the owner's correction", async () => {
    const { owner, follower } = await createFamily([EVENT]);

    await owner.saveEvent({ ...EVENT, title: 'Rustomji' });
    await syncInOrder(owner, follower);

    expect(listCalendarTitles(follower)).toEqual(['Rustomji']);
  });

  test("receives the owner's correction while the follower's own sync fails", async () => {
    const { owner, follower } = await createFamily([EVENT]);
    follower.interceptRequests(createFailingInterceptor('serverError'));

    await owner.saveEvent({ ...EVENT, title: 'Rustomji' });
    await syncInOrder(owner, follower);

    expect(listCalendarTitles(follower)).toEqual(['Rustomji']);
  });

  test('is not recomputed by a sync with nothing new', async () => {
    const { follower } = await createFamily([EVENT]);
    const state = follower.calendarStore.getState();

    await follower.runSync();

    expect(follower.calendarStore.getState()).toBe(state);
  });

  test('opens offline after a restart', async () => {
    const { follower } = await createFamily([EVENT]);
    follower.services.network.emit(false);

    const phone = await restartFamilyPhone(follower);
    await phone.runSync();

    expect(listCalendarTitles(phone)).toEqual(['Rustom']);
  });

  test('is pulled again after its record was damaged', async () => {
    const { follower } = await createFamily([EVENT]);
    const listKey = (await listFamilyKeys(follower)).find(key => key.includes(':list:'));
    await follower.services.storage.setMany({ [listKey]: '{"version":1,"data":{}}' });

    const phone = await restartFamilyPhone(follower);
    await phone.runSync();

    expect(listCalendarTitles(phone)).toEqual(['Rustom']);
  });

  test('keeps its other events when one is unreadable', async () => {
    const { owner, follower } = await createRelatives([EVENT]);
    await acceptCode(follower, await createCode(owner));
    follower.interceptRequests(forwardRequest, async sendRequest => {
      const response = await sendRequest();
      response.calendars[0].events.push({ ...buildEvent(), type: 'unknown' });
      return response;
    });

    await follower.runSync();

    expect(listCalendarTitles(follower)).toEqual(['Rustom']);
  });

  test('is not stored when it arrives after sign-out', async () => {
    const { owner, follower } = await createRelatives([EVENT]);
    await acceptCode(follower, await createCode(owner));
    follower.interceptRequests(
      forwardRequest,
      runBeforeResponse(() => follower.account.signOut('erase')),
    );

    await follower.runSync();

    expect(await listFamilyKeys(follower)).toEqual([]);
  });
});

test("a failure of pullShares is not a failure of the user's own sync", async () => {
  const { follower } = await createFamily([EVENT]);
  follower.interceptRequests(forwardRequest, createFailingInterceptor('serverError'));

  await follower.runSync();

  expect(follower.account.statusStore.getState()).toMatchObject({
    failureCode: null,
    sharesFailureCode: 'serverError',
  });
});

describe('sign-out', () => {
  test('removes the followed events from the calendar', async () => {
    const { follower } = await createFamily([EVENT]);

    await follower.account.signOut('hold');

    expect(listCalendarTitles(follower)).toEqual([]);
  });

  test("leaves only the user's choices in storage", async () => {
    const { follower, shareIds } = await createFamily([EVENT]);

    await follower.account.signOut('hold');

    expect(await listFamilyKeys(follower)).toEqual([`familyChoices:${shareIds.followerId}`]);
  });

  test('keeps an event hidden for the next sign-in', async () => {
    const { follower, shareIds } = await createFamily([EVENT, buildEvent({ title: 'Homi', isShared: true })]);
    await follower.familyStore.updateEventChoice(getFollowedEventId(shareIds.ownerId, EVENT.id), {
      isHidden: true,
    });

    await follower.account.signOut('hold');
    await follower.signIn(OTHER_LOGIN);

    expect(listCalendarTitles(follower)).toEqual(['Homi']);
  });
});

test('deleting the account erases every family record of the phone', async () => {
  const { follower } = await createFamily([EVENT]);

  await follower.account.deleteAccount(OTHER_LOGIN.password);

  expect(await listFamilyKeys(follower)).toEqual([]);
});

describe('notices', () => {
  test('report a new follower once', async () => {
    const { owner } = await createFamily([EVENT]);

    await owner.runSync();

    expect(listNotices(await restartFamilyPhone(owner))).toEqual(['followerJoined: Dinaz']);
  });

  test('report a list that disappeared once', async () => {
    const { owner, follower, shareIds } = await createFamily([EVENT]);

    await owner.account.family.removeShare(shareIds);
    await syncInOrder(follower, follower);

    expect(listNotices(follower)).toEqual(['listRemoved: Freny']);
  });

  test('do not report a list that the user left', async () => {
    const { follower, shareIds } = await createFamily([EVENT]);

    await follower.account.family.removeShare(shareIds);
    await follower.runSync();

    expect(listNotices(follower)).toEqual([]);
  });
});

describe('isShared', () => {
  test('is in no file', () => {
    expect(compactEvent(EVENT)).not.toHaveProperty('isShared');
  });

  test('is false for an imported event whose file sets it', async () => {
    const { owner } = await createRelatives();

    await owner.eventStore.importEvents([EVENT]);

    expect(owner.getState().events).toMatchObject([{ isShared: false }]);
  });

  test('keeps its value when a restore replaces the event', async () => {
    const { owner } = await createRelatives([EVENT]);
    const backup = { events: [{ ...EVENT, title: 'Backup', isShared: false }], conflictCopies: [] };

    await owner.eventStore.restoreBackup(backup, new Set([EVENT.id]));

    expect(owner.getState().events).toMatchObject([{ title: 'Backup', isShared: true }]);
  });

  test('is false after a deletion is undone', async () => {
    const { owner } = await createRelatives([EVENT]);
    await owner.eventStore.deleteEvents([EVENT.id]);

    await owner.eventStore.undoDeletion([EVENT.id]);

    expect(owner.getState().events).toMatchObject([{ isShared: false }]);
  });
});
