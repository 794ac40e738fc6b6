import type { NetworkStatus } from '../../src/services/system';

export const createPreviewAccountServices: (network: NetworkStatus) => null = () => null;
