import type { AppRuntime } from '../../src/runtime/createAppRuntime';
import type { EventContent } from '../../src/types/event';
import type { Settings } from '../../src/types/settings';
import type { FakeServices } from '../fakes/createFakeServices';

export type Seed = { settings?: Partial<Settings>; events?: EventContent[] };

declare global {
  interface Window {
    /** Set by a browser test before the page loads. It is stored only when the storage is empty. */
    divoSeed?: Seed;
    /** Lets a browser test or the console control the fakes. */
    divo: { runtime: AppRuntime; fakes: FakeServices };
  }
}
