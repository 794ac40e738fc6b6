import { AccountError, type AccountServices } from '../../src/services/account';
import type { NetworkStatus } from '../../src/services/system';

/** Makes the requests of `account` fail while `network` reports that the phone is offline. */
export function applyNetworkStatus<Account extends AccountServices>(
  account: Account,
  network: NetworkStatus,
): Account {
  let isOnline = true;
  network.subscribe(isNowOnline => {
    isOnline = isNowOnline;
  });

  function requireNetwork<Arguments extends unknown[], Result>(
    sendRequest: (...values: Arguments) => Promise<Result>,
  ) {
    return (...values: Arguments) =>
      isOnline ? sendRequest(...values) : Promise.reject(new AccountError('unreachable'));
  }

  const { auth, syncApi } = account;
  return {
    ...account,
    auth: {
      signIn: requireNetwork(auth.signIn),
      signUp: requireNetwork(auth.signUp),
      sendPasswordReset: requireNetwork(auth.sendPasswordReset),
      fetchUser: requireNetwork(auth.fetchUser),
      sendConfirmation: requireNetwork(auth.sendConfirmation),
      requestEmailChange: requireNetwork(auth.requestEmailChange),
      isUserDeleted: requireNetwork(auth.isUserDeleted),
      getIdToken: requireNetwork(auth.getIdToken),
      signOut: auth.signOut,
    },
    syncApi: { callFunction: requireNetwork(syncApi.callFunction) },
  };
}
