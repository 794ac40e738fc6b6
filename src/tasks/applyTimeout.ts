/** Well within the 30 seconds that the system gives a background run. */
const TIMEOUT_MS = 10_000;

/** Rejects if `operation` is unsettled after the timeout, because it would block every later run of its task. */
export function applyTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(
      () => reject(new Error(`operation timed out after ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    void operation.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}
