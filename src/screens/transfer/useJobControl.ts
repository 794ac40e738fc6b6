import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JobControl } from '../../tasks/runJob';

/** Holds a whole percentage. It is a store so that only the progress bar renders as it changes. */
export type PercentStore = StoreApi<number>;

/** Controls one job at a time, and aborts it when the component unmounts. */
export function useJobControl() {
  const [percentStore] = useState<PercentStore>(() => createStore(() => 0));
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function abortJob(): void {
    controllerRef.current?.abort();
  }

  function startJob(): JobControl {
    abortJob();
    controllerRef.current = new AbortController();
    percentStore.setState(0);
    return {
      signal: controllerRef.current.signal,
      onProgress: progress => percentStore.setState(Math.floor(progress * 100)),
    };
  }

  return { percentStore, startJob, abortJob };
}
