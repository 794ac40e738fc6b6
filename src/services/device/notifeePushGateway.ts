import type { PushGateway } from '../pushGateway';

export function createNotifeePushGateway(): PushGateway {
  return { subscribeToTaps: () => () => {} };
}
