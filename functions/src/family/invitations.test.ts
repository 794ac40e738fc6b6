import { createFakeBackend } from '../../../dev/fakes/fakeBackend';
import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { DAY_MS } from '../../../src/features/calendar/durations';

const WRONG_CODE = '22222-22222';

let clock;
let backend;
let owner;
let follower;

function createUser() {
  return backend.createUser({ email: `${backend.usersByEmail.size}@example.com`, password: '' });
}

async function createCode(user = owner, displayName = 'Freny') {
  return (await backend.handleRequest(user, 'createInvitation', { displayName })).code;
}

/** Resolves to "accepted" or the code of the refusal. */
function acceptCode(code, user = follower) {
  return backend.handleRequest(user, 'acceptInvitation', { code, displayName: 'Dinaz' }).then(
    () => 'accepted',
    error => error.code,
  );
}

function repeatRequest(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, () => sendRequest()));
}

beforeEach(() => {
  clock = createFakeClock(Date.parse('2024-08-15T00:00Z'));
  backend = createFakeBackend(clock);
  owner = createUser();
  follower = createUser();
});

test('ignores the case, spaces and hyphens of a code', async () => {
  const code = await createCode();

  expect(await acceptCode([...code.toLowerCase()].join(' '))).toBe('accepted');
});

test.each([
  [7 * DAY_MS - 1, 'accepted'],
  [7 * DAY_MS, 'invalid-code'],
])('answers a code that is %i ms old with %s', async (ageMs, result) => {
  const code = await createCode();

  clock.advanceBy(ageMs);

  expect(await acceptCode(code)).toBe(result);
});

test("refuses the owner's own code", async () => {
  expect(await acceptCode(await createCode(), owner)).toBe('own-code');
});

test('keeps a code usable after its owner has entered it', async () => {
  const code = await createCode();

  await acceptCode(code, owner);

  expect(await acceptCode(code)).toBe('accepted');
});

test('accepts a retry after the code has expired', async () => {
  const code = await createCode();
  await acceptCode(code);

  clock.advanceBy(8 * DAY_MS);

  expect(await acceptCode(code)).toBe('accepted');
});

test.each([
  [9, 0, 'accepted'],
  [10, DAY_MS - 1, 'too-many-wrong-codes'],
  [10, DAY_MS, 'accepted'],
])('after %i wrong codes and %i ms, answers the right one with %s', async (wrongCount, delayMs, result) => {
  await repeatRequest(wrongCount, () => acceptCode(WRONG_CODE));

  clock.advanceBy(delayMs);

  expect(await acceptCode(await createCode())).toBe(result);
});

test('refuses the 21st open invitation', async () => {
  await repeatRequest(20, createCode);

  await expect(createCode()).rejects.toMatchObject({ code: 'too-many-invitations' });
});

test('does not count expired invitations as open', async () => {
  await repeatRequest(20, createCode);

  clock.advanceBy(7 * DAY_MS);

  expect(await acceptCode(await createCode())).toBe('accepted');
});

test.each([
  [49, 'accepted'],
  [50, 'too-many-followers'],
])('answers the code of an owner who has %i followers with %s', async (followerCount, result) => {
  for (let index = 0; index < followerCount; index++) {
    await acceptCode(await createCode(), createUser());
  }

  expect(await acceptCode(await createCode())).toBe(result);
});

test.each([
  [19, 'accepted'],
  [20, 'too-many-followed-lists'],
])('answers a follower of %i lists with %s', async (listCount, result) => {
  await repeatRequest(listCount, async () => acceptCode(await createCode(createUser())));

  expect(await acceptCode(await createCode())).toBe(result);
});

test.each([' ', 'x'.repeat(81), null, 7])('refuses the displayName %j', async displayName => {
  await expect(createCode(owner, displayName)).rejects.toMatchObject({
    status: 400,
    code: 'invalid-request',
  });
});
