import { useEffect, useState, type ReactNode } from 'react';
import { NewerSchemaError } from '../features/formats/versioning';
import { useRuntime } from '../runtime/RuntimeContext';
import { FailureScreen } from './FailureScreen';

const FAILURE_TEXTS = {
  readFailed: {
    title: 'Divo could not open your data',
    message: 'Nothing has been deleted. Try again, or restart your phone if this keeps happening.',
  },
  newerSchema: {
    title: 'Please update Divo',
    message:
      'Your events were saved by a newer version of Divo. They are safe, and will open after you update.',
  },
};

type LoadStatus = 'loading' | 'loaded' | keyof typeof FAILURE_TEXTS;

/** Keeps the splash up until the stored data is read, and then runs the app or explains the failure. */
export function LoadGate({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const [status, setStatus] = useState<LoadStatus>('loading');

  useEffect(() => {
    if (status === 'loading') {
      runtime.loadState().then(
        () => setStatus('loaded'),
        error => setStatus(error instanceof NewerSchemaError ? 'newerSchema' : 'readFailed'),
      );
      return undefined;
    }
    runtime.services.splash.hide();
    return status === 'loaded' ? runtime.startForegroundTasks() : undefined;
  }, [runtime, status]);

  if (status === 'loading') {
    return null;
  }
  return status === 'loaded' ? (
    children
  ) : (
    <FailureScreen {...FAILURE_TEXTS[status]} onRetry={() => setStatus('loading')} />
  );
}
