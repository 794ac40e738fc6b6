// Runs random histories through the real store, sync task, request validation and merge rules. Each version
// has a unique title, so the final state shows what became of it. The checks use `assert`, which is
// much faster than `expect`.
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { TEST_LOGIN } from '../../dev/testLogin';
import {
  crashAfterWrites,
  createBackend,
  createPhone,
  delayRequest,
  createFailingInterceptor,
  listServerRecords,
  loseResponse,
  openPhone,
  OTHER_LOGIN,
  runBeforeResponse,
  syncInOrder,
} from '../../tests/support/syncPhone';
import { runUserAction, selectItem } from '../../tests/support/userActions';
import { createVersionLedger } from '../../tests/support/versionLedger';
import { DAY_MS, MINUTE_MS } from '../features/calendar/durations';
import { isLocalCopy } from '../features/sync/conflictCopies';

const SEED = 1394;
const HISTORY_COUNT = 2_000;
const MIN_ACTION_COUNT = 50;
const PHONE_COUNT = 3;
const TIMEOUT_MS = 600_000;
const LOGINS = [TEST_LOGIN, OTHER_LOGIN];
const CONFLICT_CHOICES = ['useCopy', 'keepBoth', 'dismiss'];
/** These need an earlier step to give them something to act on. */
const COUNTED_ACTIONS = [
  ...CONFLICT_CHOICES,
  'undoDeletion',
  'restoreTrashEntry',
  'restoreBackup',
  'keepResurrectedEvent',
];

const itemIndex = fc.nat(5);
const choice = fc.constantFrom(...CONFLICT_CHOICES);
const buildAction = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
const editAction = fc.oneof(
  { weight: 8, arbitrary: buildAction('saveEvent', { itemIndex }) },
  { weight: 6, arbitrary: buildAction('resolveConflict', { itemIndex, choice }) },
  { weight: 2, arbitrary: buildAction('deleteEvents', { itemIndex, itemCount: fc.constantFrom(1, 3) }) },
  { weight: 2, arbitrary: buildAction('undoDeletion') },
  buildAction('restoreTrashEntry', { itemIndex }),
  buildAction('keepResurrectedEvent', { itemIndex }),
  buildAction('importFile'),
  buildAction('restoreBackup', { itemIndex, itemCount: fc.nat(3) }),
);
const fault = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom('none', 'offline', 'serverError', 'lostResponse', 'lateRequest') },
  fc.oneof({ weight: 4, arbitrary: editAction }, buildAction('signOut')),
);
const action = fc.oneof(
  { weight: 16, arbitrary: editAction },
  { weight: 9, arbitrary: buildAction('runSync', { faults: fc.array(fault, { maxLength: 3 }) }) },
  { weight: 2, arbitrary: buildAction('signIn', { login: fc.constantFrom(TEST_LOGIN, ...LOGINS) }) },
  buildAction('signOut'),
  buildAction('makeBackup'),
  buildAction('deliverLateRequest', { itemIndex }),
  buildAction('crashDuringSync', { writeCount: fc.nat(3) }),
  buildAction('skewClock', { skewMs: fc.constantFrom(-DAY_MS, -3 * MINUTE_MS, 3 * MINUTE_MS, DAY_MS) }),
);
const randomSteps = fc.array(fc.tuple(fc.nat(PHONE_COUNT - 1), action), { maxLength: 60, size: 'max' });

/** Leaves one conflict open on every phone and a lost deletion on phone 2, which random steps seldom do. */
const CONFLICT_STEPS = [
  [2, { type: 'saveEvent', itemIndex: 0 }],
  [2, { type: 'deleteEvents', itemIndex: 0, itemCount: 1 }],
  [0, { type: 'saveEvent', itemIndex: 0 }],
  [1, { type: 'saveEvent', itemIndex: 0 }],
  ...[0, 1, 2, 0].map(phoneIndex => [phoneIndex, { type: 'runSync', faults: [] }]),
];
const history = fc.oneof(
  randomSteps,
  randomSteps.map(steps => [...CONFLICT_STEPS, ...steps]),
);

async function createModel(actionCounts) {
  const clock = createFakeClock(Date.parse('2024-08-15T10:00+05:30'));
  const backend = createBackend({ clock, pageSize: 2 });
  const phones = await Promise.all(Array.from({ length: PHONE_COUNT }, () => createPhone(backend)));
  await Promise.all(phones.map(phone => phone.signIn()));
  return {
    clock,
    backend,
    phones,
    lateRequests: [],
    backedUpStates: [],
    ledger: createVersionLedger(clock),
    actionCounts,
  };
}

function buildInterceptor(model, phone, faultOrAction) {
  if (typeof faultOrAction === 'object') {
    return runBeforeResponse(() => runStep(model, phone, faultOrAction));
  }
  return {
    none: sendRequest => sendRequest(),
    offline: createFailingInterceptor('unreachable'),
    serverError: createFailingInterceptor('serverError'),
    lostResponse: loseResponse,
    lateRequest: delayRequest(model.lateRequests),
  }[faultOrAction];
}

const ACTIONS = {
  async runSync(model, phone, { faults }) {
    phone.interceptRequests(...faults.map(item => buildInterceptor(model, phone, item)));
    await phone.runSync();
    phone.services.account.state.interceptors.length = 0;
    assert.notEqual(phone.getFailureCode(), 'deviceError');
  },
  async signIn(model, phone, { login }) {
    if (!phone.getState().session) {
      listVisibleRecords(phone).forEach(record => model.ledger.allowVersionInAccount(record, login.email));
      await phone.signIn(login);
    }
  },
  signOut: (_, phone) => phone.account.signOut('hold'),
  makeBackup: (model, phone) => model.backedUpStates.push(phone.getState()),
  deliverLateRequest: (model, _, { itemIndex }) => selectItem(model.lateRequests, itemIndex)?.(),
  async crashDuringSync(model, phone, { writeCount }) {
    const restoreStorage = crashAfterWrites(phone.services.storage, writeCount);
    await phone.runSync();
    restoreStorage();
    model.phones[model.phones.indexOf(phone)] = await openPhone(phone.services);
  },
  skewClock: (model, phone, { skewMs }) => phone.services.clock.setNowMs(model.clock.getNowMs() + skewMs),
};

function runStep(model, phone, step) {
  return (ACTIONS[step.type] ?? runUserAction)(model, phone, step);
}

function listVisibleRecords(phone) {
  const { events, conflictCopies } = phone.getState();
  return [...events, ...conflictCopies];
}

function assertOwnedBy(model, records, email) {
  assert.deepEqual(model.ledger.listLeakedTitles(records, email), []);
}

function describeRecords(records) {
  return records.map(({ id, title, originalEventId }) => `${id} ${title} ${originalEventId}`).sort();
}

async function assertConvergence(model, login) {
  for (const phone of model.phones) {
    if (phone.getState().session?.email !== login.email) {
      await ACTIONS.signOut(model, phone);
      await ACTIONS.signIn(model, phone, { login });
    }
    await phone.runSync();
  }
  for (const deliverRequest of model.lateRequests) {
    await deliverRequest();
  }
  await syncInOrder(...model.phones);

  const serverRecords = listServerRecords(model.backend, login);
  assertOwnedBy(model, serverRecords, login.email);
  for (const phone of model.phones) {
    assert.deepEqual(phone.getState().pendingRecords, []);
    const syncedRecords = listVisibleRecords(phone).filter(record => !isLocalCopy(record));
    assert.deepEqual(describeRecords(syncedRecords), describeRecords(serverRecords));
  }
}

/** Adds to `actionCounts` each edit that had something to act on. */
async function checkHistory(steps, actionCounts) {
  const model = await createModel(actionCounts);
  for (const [phoneIndex, step] of steps) {
    [model.clock, ...model.phones.map(({ services }) => services.clock)].forEach(clock =>
      clock.advanceBy(MINUTE_MS),
    );
    await runStep(model, model.phones[phoneIndex], step);
    const phone = model.phones[phoneIndex];
    assertOwnedBy(model, listVisibleRecords(phone), phone.getState().session?.email);
  }
  for (const login of LOGINS) {
    await assertConvergence(model, login);
  }

  const finalRecords = LOGINS.flatMap(login => listServerRecords(model.backend, login));
  assert.deepEqual(model.ledger.listViolations(finalRecords), []);
}

test(
  'three phones converge, accounts stay separate, and no version that a user chose to keep is lost',
  async () => {
    const actionCounts = {};

    await fc.assert(
      fc.asyncProperty(history, steps => checkHistory(steps, actionCounts)),
      { seed: SEED, numRuns: HISTORY_COUNT },
    );

    expect(COUNTED_ACTIONS.filter(name => actionCounts[name] >= MIN_ACTION_COUNT)).toEqual(COUNTED_ACTIONS);
  },
  TIMEOUT_MS,
);
