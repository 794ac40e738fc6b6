import { buildEvent } from '../../dev/sampleEvents';
import { createFamily, restartFamilyPhone } from '../../tests/support/familyPhones';
import { syncInOrder } from '../../tests/support/syncPhone';

const CEREMONIES = Array.from({ length: 200 }, (_, index) => [
  `baj-${1901 + index}-01-01`,
  { place: 'ક'.repeat(80) },
]);
const EVENTS = Array.from({ length: 40 }, (_, index) =>
  buildEvent({ title: `Event ${index}`, isShared: true, ceremonyDetails: Object.fromEntries(CEREMONIES) }),
);

function listStoredParts({ services }) {
  return [...services.storage.entries].filter(([key]) => key.includes(':list:'));
}

function countEvents({ calendarStore }) {
  return calendarStore.getState().events.length;
}

async function keepOneEvent({ owner, follower }) {
  await owner.eventStore.deleteEvents(EVENTS.slice(1).map(({ id }) => id));
  await syncInOrder(owner, follower);
}

describe('a followed list of over 2 MB', () => {
  test('is stored in values that Android can read', async () => {
    const { follower } = await createFamily(EVENTS);

    const byteCounts = listStoredParts(follower).map(([, text]) => Buffer.byteLength(text));

    expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
  });

  test('is whole after a restart, before any sync', async () => {
    const { follower } = await createFamily(EVENTS);

    const phone = await restartFamilyPhone(follower);

    expect(phone.familyStore.getState().lists).toEqual(follower.familyStore.getState().lists);
  });

  test('is pulled again after its second part was damaged', async () => {
    const { follower } = await createFamily(EVENTS);
    const [secondKey] = listStoredParts(follower)[1];
    await follower.services.storage.setMany({ [secondKey]: '{' });

    const phone = await restartFamilyPhone(follower);
    await phone.runSync();

    expect(countEvents(phone)).toBe(40);
  });

  test('leaves one part after it becomes short', async () => {
    const family = await createFamily(EVENTS);

    await keepOneEvent(family);

    expect(listStoredParts(family.follower)).toHaveLength(1);
  });

  test('ignores a surplus part that a crash has left', async () => {
    const family = await createFamily(EVENTS);
    const [secondKey, secondText] = listStoredParts(family.follower)[1];
    await keepOneEvent(family);
    await family.follower.services.storage.setMany({ [secondKey]: secondText });

    const phone = await restartFamilyPhone(family.follower);

    expect(countEvents(phone)).toBe(1);
  });

  test('leaves no part after sign-out', async () => {
    const { follower } = await createFamily(EVENTS);

    await follower.account.signOut('hold');

    expect(listStoredParts(follower)).toEqual([]);
  });
});
