import type { PushGateway } from '../../src/services/pushGateway';
import type { Clock } from '../../src/services/system';

export const createFakePushGateway: (clock: Clock) => PushGateway = () => ({
  subscribeToTaps: () => () => {},
});
