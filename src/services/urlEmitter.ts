import type { Unsubscribe } from './system';

/** Passes URLs to one subscriber. The last URL that precedes the subscriber is buffered for it. */
export function createUrlEmitter() {
  let listener: ((url: string) => void) | null = null;
  let bufferedUrl: string | null = null;

  function emit(url: string): void {
    if (listener) {
      listener(url);
    } else {
      bufferedUrl = url;
    }
  }

  function subscribe(newListener: (url: string) => void): Unsubscribe {
    listener = newListener;
    if (bufferedUrl !== null) {
      newListener(bufferedUrl);
      bufferedUrl = null;
    }
    return () => {
      listener = null;
    };
  }

  return { emit, subscribe, hasBufferedUrl: () => bufferedUrl !== null };
}
