/** Well within the 30 seconds that the system gives a background run. */
const DEFAULT_TIMEOUT_MS = 10_000;

/** Rejects if `operation` is unsettled after `timeoutMs`, because it would block every later run of its task. */
export function applyTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(
      () => reject(new Error(`operation timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    void operation.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}
