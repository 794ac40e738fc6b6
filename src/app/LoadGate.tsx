import { useEffect, useState, type ReactNode } from 'react';
import { NewerSchemaError } from '../features/formats/versioning';
import { useRuntime } from '../runtime/RuntimeContext';
import { FailureScreen } from './FailureScreen';
import { TranslatorProvider } from './TranslatorProvider';

type LoadStatus = 'loading' | 'loaded' | 'readFailed' | 'newerSchema';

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
  return (
    <TranslatorProvider>
      {status === 'loaded' ? (
        children
      ) : (
        <FailureScreen reason={status} onRetry={() => setStatus('loading')} />
      )}
    </TranslatorProvider>
  );
}
