import { createBackend, createPhone, openPhone, OTHER_LOGIN, syncInOrder } from './syncPhone';

/** Returns the signed-in phones of Freny, who has `events`, and of her relative Dinaz. */
export async function createRelatives(events = [], backend = createBackend()) {
  const [owner, follower] = [await createPhone(backend), await createPhone(backend)];
  await owner.eventStore.saveEvents(events);
  await owner.signIn();
  await follower.signIn(OTHER_LOGIN);
  const shareIds = {
    ownerId: owner.getState().session.userId,
    followerId: follower.getState().session.userId,
  };
  return { backend, owner, follower, shareIds };
}

export async function createCode(phone) {
  return (await phone.account.family.createInvitation({ displayName: 'Freny' })).code;
}

export function acceptCode(phone, code) {
  return phone.account.family.acceptInvitation({ code, displayName: 'Dinaz' });
}

/** Like `createRelatives`, after Dinaz has begun to follow Freny and both have synced. */
export async function createFamily(events) {
  const relatives = await createRelatives(events);
  await acceptCode(relatives.follower, await createCode(relatives.owner));
  await syncInOrder(relatives.follower, relatives.owner);
  return relatives;
}

export async function restartFamilyPhone({ services }) {
  const phone = await openPhone(services);
  await phone.familyStore.loadState();
  return phone;
}
