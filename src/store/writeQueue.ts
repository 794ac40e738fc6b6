/** Returns a function that runs operations one at a time. A rejection reaches only its own caller. */
export function createWriteQueue() {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return function enqueueWrite<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
