import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

/**
 * The user that the SDK stores on the phone. The SDK removes it when its start-up request fails for any
 * reason but the network, an outage included, so here only `eraseUser` removes it.
 */
export type StoredSignIn = {
  createPersistence(): Persistence;
  readRefreshToken(): Promise<string | undefined>;
  eraseUser(): Promise<void>;
};

/** Returns undefined when `userText` is absent or corrupt. */
function parseRefreshToken(userText: string | null): string | undefined {
  try {
    return JSON.parse(userText ?? '{}').stsTokenManager?.refreshToken;
  } catch {
    return undefined;
  }
}

export function createStoredSignIn(storage: ReactNativeAsyncStorage, apiKey: string): StoredSignIn {
  const userKey = `firebase:authUser:${apiKey}:[DEFAULT]`;
  return {
    createPersistence: () =>
      getReactNativePersistence({
        getItem: key => storage.getItem(key),
        setItem: (key, value) => storage.setItem(key, value),
        removeItem: key => (key === userKey ? Promise.resolve() : storage.removeItem(key)),
      }),
    readRefreshToken: async () => parseRefreshToken(await storage.getItem(userKey)),
    eraseUser: () => storage.removeItem(userKey),
  };
}
