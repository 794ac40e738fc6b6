import { useState } from 'react';

/** Tracks an operation that the user waits for, such as creating and sharing a file. */
export function useOperationStatus() {
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  function trackOperation(operation: Promise<unknown>): void {
    setStatus('busy');
    operation.then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  return { isBusy: status === 'busy', hasFailed: status === 'failed', trackOperation };
}
