import { FIREBASE_API_KEY, FIREBASE_FUNCTIONS_URL, FIREBASE_PROJECT_ID } from '@env';
import type { FirebaseConfig } from '../types/firebaseConfig';

/** Returns the settings from `.env`, which Babel inlines at build time, or null when any is absent. */
export function readFirebaseConfig(): FirebaseConfig | null {
  return FIREBASE_API_KEY && FIREBASE_PROJECT_ID && FIREBASE_FUNCTIONS_URL
    ? { apiKey: FIREBASE_API_KEY, projectId: FIREBASE_PROJECT_ID, functionsUrl: FIREBASE_FUNCTIONS_URL }
    : null;
}
