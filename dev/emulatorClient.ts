// Gives the backend tests, the browser tests and the benchmark direct access to the running emulators.
import axios from 'axios';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';
import type { AccountUser } from '../src/features/sync/replica';
import type { Credentials } from '../src/services/account';
import { buildEmulatorConfig } from './emulatorConfig';
import { TEST_LOGIN } from './testLogin';

export type EmulatorUser = AccountUser & Credentials & { idToken: string };

const { apiKey, authEmulatorUrl, projectId } = buildEmulatorConfig();

/** Throws unless the Firebase CLI has pointed the Admin SDK at the emulators. */
export function connectAsAdmin() {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('The emulator hosts are not set; run this through scripts/runWithEmulators.ts');
  }
  const app = getApps()[0] ?? initializeApp({ projectId });
  return { auth: getAuth(app), firestore: getFirestore(app) };
}

export function buildUniqueLogin(): Credentials {
  return { ...TEST_LOGIN, email: `${randomUUID()}@example.com` };
}

export async function createEmulatorUser(): Promise<EmulatorUser> {
  const login = buildUniqueLogin();
  const { data } = await axios.post<{ localId: string; idToken: string }>(
    `${authEmulatorUrl}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${apiKey}`,
    { ...login, returnSecureToken: true },
    // Loading a test file blocks the event loop, so a pooled socket may have been closed unnoticed.
    { httpAgent: new Agent({ keepAlive: false }), proxy: false },
  );
  return { ...login, userId: data.localId, idToken: data.idToken };
}

/** Returns the data of `users/{userId}`, if it exists, and of every event under it. */
export async function readAccountDocuments({ userId }: AccountUser) {
  const userReference = connectAsAdmin().firestore.doc(`users/${userId}`);
  const [userSnapshot, { docs }] = await Promise.all([
    userReference.get(),
    userReference.collection('events').get(),
  ]);
  return { user: userSnapshot.data(), events: docs.map(snapshot => snapshot.data()) };
}
