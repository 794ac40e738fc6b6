import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { readFileSync } from 'node:fs';
import { EMULATOR_PROJECT_ID } from '../dev/emulatorConfig';

const USER_PATH = 'users/owner';
const EVENTS_PATH = `${USER_PATH}/events`;
const EVENT_PATH = `${EVENTS_PATH}/event`;

const OWNER_READS = {
  'get the user document': database => getDoc(doc(database, USER_PATH)),
  'get an event': database => getDoc(doc(database, EVENT_PATH)),
  'list the events': database => getDocs(collection(database, EVENTS_PATH)),
};

function buildGrantOperations(collectionPath, id) {
  return {
    [`get one of the ${collectionPath}`]: database => getDoc(doc(database, collectionPath, id)),
    [`list the owner's ${collectionPath}`]: database =>
      getDocs(query(collection(database, collectionPath), where('ownerId', '==', 'owner'))),
    [`add to the ${collectionPath}`]: database =>
      setDoc(doc(database, collectionPath, 'owner_other'), { ownerId: 'owner', followerId: 'other' }),
    [`change one of the ${collectionPath}`]: database =>
      updateDoc(doc(database, collectionPath, id), { followerId: 'other' }),
    [`delete one of the ${collectionPath}`]: database => deleteDoc(doc(database, collectionPath, id)),
  };
}

const FORBIDDEN_OPERATIONS = {
  ...buildGrantOperations('shares', 'owner_follower'),
  ...buildGrantOperations('invitations', 'codeHash'),
  'reset the wrong codes': database => deleteDoc(doc(database, USER_PATH, 'limits/wrongCodes')),
  'create an event': database => setDoc(doc(database, EVENTS_PATH, 'new'), { ownerId: 'owner' }),
  'change the ownerId of an event': database => updateDoc(doc(database, EVENT_PATH), { ownerId: 'other' }),
  'delete an event': database => deleteDoc(doc(database, EVENT_PATH)),
  'write role': database => updateDoc(doc(database, USER_PATH), { role: 'admin' }),
  'write entitlements': database => setDoc(doc(database, USER_PATH), { entitlements: ['premium'] }),
  'create a user document': database => setDoc(doc(database, 'users/other'), { role: 'admin' }),
  'list the users': database => getDocs(collection(database, 'users')),
  'query the events of all users': database => getDocs(collectionGroup(database, 'events')),
  'read a deletion marker': database => getDoc(doc(database, 'accountDeletions/owner')),
  'delete a deletion marker': database => deleteDoc(doc(database, 'accountDeletions/owner')),
  'write to another collection': database => setDoc(doc(database, 'roles/owner'), { role: 'admin' }),
};

let environment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_PROJECT_ID,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async context => {
    const database = context.firestore();
    await setDoc(doc(database, USER_PATH), { liveEventCount: 1 });
    await setDoc(doc(database, EVENT_PATH), { ownerId: 'owner' });
    await setDoc(doc(database, 'shares/owner_follower'), { ownerId: 'owner', followerId: 'follower' });
    await setDoc(doc(database, 'invitations/codeHash'), { ownerId: 'owner' });
  });
});

afterAll(() => environment.cleanup());

function connectAsUser(userId) {
  return (
    userId ? environment.authenticatedContext(userId) : environment.unauthenticatedContext()
  ).firestore();
}

test.each(Object.entries(OWNER_READS))('the owner can %s', async (_, operation) => {
  await expect(operation(connectAsUser('owner'))).resolves.toMatchObject({ metadata: { fromCache: false } });
});

describe.each([
  ['the owner', 'owner', FORBIDDEN_OPERATIONS],
  ['a follower', 'follower', { ...OWNER_READS, ...FORBIDDEN_OPERATIONS }],
  ['a second user', 'other', { ...OWNER_READS, ...FORBIDDEN_OPERATIONS }],
  ['a signed-out caller', null, { ...OWNER_READS, ...FORBIDDEN_OPERATIONS }],
])('%s', (_, userId, operations) => {
  test.each(Object.entries(operations))('cannot %s', async (_, operation) => {
    await expect(operation(connectAsUser(userId))).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
