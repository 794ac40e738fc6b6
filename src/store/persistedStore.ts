import { createStore, type StoreApi } from 'zustand/vanilla';
import { encodeRecord, type RecordFormat, type RecordStorage } from './recordStorage';
import { createWriteQueue } from './writeQueue';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export type StateUpdate<State> = Partial<State> | ((state: State) => Partial<State>);

export type PersistedStore<State> = ReadonlyStore<State> & {
  loadState(): Promise<void>;
  /** Writes the merged state and then publishes it. When the write rejects, the state is unchanged. */
  updateState(change: StateUpdate<State>): Promise<void>;
};

type Options<State> = { key: string; format: RecordFormat<State>; initialState: State };

/** Creates a store whose whole state is one versioned record. Call `loadState` before `updateState`. */
export function createPersistedStore<State>(
  storage: RecordStorage,
  { key, format, initialState }: Options<State>,
): PersistedStore<State> {
  const { setState, ...store } = createStore<State>(() => initialState);
  const enqueueWrite = createWriteQueue();
  return {
    ...store,
    async loadState() {
      const [storedState = initialState] = await storage.readRecords([key], format);
      setState(storedState, true);
    },
    updateState: change =>
      enqueueWrite(async () => {
        const state = store.getState();
        const nextState = { ...state, ...(typeof change === 'function' ? change(state) : change) };
        await storage.setMany({ [key]: encodeRecord(nextState, format) });
        setState(nextState, true);
      }),
  };
}
