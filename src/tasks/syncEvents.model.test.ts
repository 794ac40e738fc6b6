// Runs random histories through the real store, sync task, request validation and merge rules. Each edit
// has a unique title, so the final state shows what became of it.
import fc from 'fast-check';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { buildSampleEvents } from '../../dev/sampleEvents';
import { TEST_LOGIN } from '../../dev/testLogin';
import {
  crashAfterWrites,
  createBackend,
  createPhone,
  delayRequest,
  createFailingInterceptor,
  listServerRecords,
  listTitles,
  loseResponse,
  openPhone,
  OTHER_LOGIN,
  runBeforeResponse,
  syncInOrder,
} from '../../tests/support/syncPhone';
import { DAY_MS, MINUTE_MS } from '../features/calendar/durations';

const SEED = 1394;
const HISTORY_COUNT = 1_000;
const PHONE_COUNT = 3;
const TIMEOUT_MS = 600_000;
const LOGINS = [TEST_LOGIN, OTHER_LOGIN];
/** Both accounts use the same ids, as they do after importing the same file. */
const EVENTS = buildSampleEvents(3);

const itemIndex = fc.nat(5);
const buildAction = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
const editAction = fc.oneof(
  { weight: 5, arbitrary: buildAction('saveEvent', { itemIndex }) },
  buildAction('deleteEvent', { itemIndex }),
  buildAction('resolveConflict', { itemIndex, choice: fc.constantFrom('useCopy', 'keepBoth', 'dismiss') }),
);
const fault = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom('none', 'offline', 'serverError', 'lostResponse', 'lateRequest') },
  fc.oneof({ weight: 4, arbitrary: editAction }, buildAction('signOut')),
);
const action = fc.oneof(
  { weight: 8, arbitrary: editAction },
  { weight: 7, arbitrary: buildAction('runSync', { faults: fc.array(fault, { maxLength: 3 }) }) },
  { weight: 2, arbitrary: buildAction('signIn', { login: fc.constantFrom(TEST_LOGIN, ...LOGINS) }) },
  buildAction('signOut'),
  buildAction('deliverLateRequest', { itemIndex }),
  buildAction('crashDuringSync', { writeCount: fc.nat(3) }),
  buildAction('skewClock', { skewMs: fc.constantFrom(-DAY_MS, -3 * MINUTE_MS, 3 * MINUTE_MS, DAY_MS) }),
);
const history = fc.array(fc.tuple(fc.nat(PHONE_COUNT - 1), action), { maxLength: 60, size: 'max' });

async function createModel() {
  const clock = createFakeClock(Date.parse('2024-08-15T10:00+05:30'));
  const backend = createBackend({ clock, pageSize: 2 });
  const phones = await Promise.all(Array.from({ length: PHONE_COUNT }, () => createPhone(backend)));
  await Promise.all(phones.map(phone => phone.signIn()));
  return { clock, backend, phones, lateRequests: [], editsByTitle: new Map() };
}

function selectItem(items, index) {
  return items[index % items.length];
}

/** Records that a user replaced or deleted `event` while their phone was showing it. */
function markSuperseded(model, event) {
  if (event) {
    model.editsByTitle.get(event.title).isSuperseded = true;
  }
}

function findEvent(phone, eventId) {
  return phone.getState().events.find(({ id }) => id === eventId);
}

function buildInterceptor(model, phone, faultOrAction) {
  if (typeof faultOrAction === 'object') {
    return runBeforeResponse(() => ACTIONS[faultOrAction.type](model, phone, faultOrAction));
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
  async saveEvent(model, phone, { itemIndex }) {
    const event = { ...selectItem(EVENTS, itemIndex), title: `Edit ${model.editsByTitle.size}` };
    markSuperseded(model, findEvent(phone, event.id));
    model.editsByTitle.set(event.title, { email: phone.getState().session?.email });
    await phone.saveEvent(event);
  },
  async deleteEvent(model, phone, { itemIndex }) {
    const event = selectItem(phone.getState().events, itemIndex);
    if (event) {
      markSuperseded(model, event);
      await phone.eventStore.deleteEvent(event.id);
    }
  },
  async resolveConflict(model, phone, { itemIndex, choice }) {
    const copy = selectItem(phone.getState().conflictCopies, itemIndex);
    if (!copy) {
      return;
    }
    const previousEvents = phone.getState().events;
    await phone.eventStore.resolveConflict(copy.id, choice);
    const replacedEvent = previousEvents.find(({ id, title }) => findEvent(phone, id).title !== title);
    markSuperseded(model, choice === 'dismiss' ? copy : replacedEvent);
    model.editsByTitle.get(copy.title).isSavedAgain ||= choice !== 'dismiss';
  },
  async runSync(model, phone, { faults }) {
    phone.interceptRequests(...faults.map(item => buildInterceptor(model, phone, item)));
    await phone.runSync();
    phone.services.account.state.interceptors.length = 0;
    expect(phone.getFailureCode()).not.toBe('deviceError');
  },
  async signIn(model, phone, { login }) {
    const { session, events } = phone.getState();
    if (!session) {
      events.forEach(({ title }) => (model.editsByTitle.get(title).email = login.email));
      await phone.signIn(login);
    }
  },
  signOut: (_, phone) => phone.account.signOut('hold'),
  deliverLateRequest: (model, _, { itemIndex }) => selectItem(model.lateRequests, itemIndex)?.(),
  async crashDuringSync(model, phone, { writeCount }) {
    const restoreStorage = crashAfterWrites(phone.services.storage, writeCount);
    await phone.runSync();
    restoreStorage();
    model.phones[model.phones.indexOf(phone)] = await openPhone(phone.services);
  },
  skewClock: (model, phone, { skewMs }) => phone.services.clock.setNowMs(model.clock.getNowMs() + skewMs),
};

function listVisibleRecords(phone) {
  const { events, conflictCopies } = phone.getState();
  return [...events, ...conflictCopies];
}

function expectOwnedBy(model, records, email) {
  expect(listTitles(records).filter(title => model.editsByTitle.get(title).email !== email)).toEqual([]);
}

function describeRecords(records) {
  return records.map(({ id, title, originalEventId }) => `${id} ${title} ${originalEventId}`).sort();
}

async function expectConvergence(model, login) {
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
  expectOwnedBy(model, serverRecords, login.email);
  for (const phone of model.phones) {
    expect(phone.getState().pendingRecords).toEqual([]);
    expect(describeRecords(listVisibleRecords(phone))).toEqual(describeRecords(serverRecords));
  }
}

/** A conflict choice saves a title again, possibly on several phones, so only its loss is checked. */
function findViolation({ isSuperseded, isSavedAgain }, records) {
  if (records.length === 0) {
    return isSuperseded ? null : 'lost';
  }
  if (isSavedAgain) {
    return null;
  }
  if (records.length > 1) {
    return 'duplicated';
  }
  return isSuperseded && records[0].originalEventId === null ? 'current although superseded' : null;
}

/** Returns the final records of both accounts. */
async function checkHistory(steps) {
  const model = await createModel();
  for (const [phoneIndex, step] of steps) {
    [model.clock, ...model.phones.map(({ services }) => services.clock)].forEach(clock =>
      clock.advanceBy(MINUTE_MS),
    );
    await ACTIONS[step.type](model, model.phones[phoneIndex], step);
    const phone = model.phones[phoneIndex];
    expectOwnedBy(model, listVisibleRecords(phone), phone.getState().session?.email);
  }
  for (const login of LOGINS) {
    await expectConvergence(model, login);
  }

  const finalRecords = LOGINS.flatMap(login => listServerRecords(model.backend, login));
  const violations = [...model.editsByTitle].flatMap(([title, edit]) => {
    const records = finalRecords.filter(record => record.title === title);
    const violation = findViolation(edit, records);
    return violation ? `${title} is ${violation}` : [];
  });
  expect(violations).toEqual([]);
  return finalRecords;
}

test(
  'three phones converge, accounts stay separate, and each concurrent edit survives exactly once',
  async () => {
    let conflictHistoryCount = 0;

    await fc.assert(
      fc.asyncProperty(history, async steps => {
        const records = await checkHistory(steps);
        conflictHistoryCount += Number(records.some(({ syncState }) => syncState === 'conflict'));
      }),
      { seed: SEED, numRuns: HISTORY_COUNT },
    );

    expect(conflictHistoryCount).toBeGreaterThan(HISTORY_COUNT / 2);
  },
  TIMEOUT_MS,
);
