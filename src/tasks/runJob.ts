import type { Job } from '../features/transfer/job';

export type JobControl = { onProgress(progress: number): void; signal: AbortSignal };

/** React Native provides this monotonic timer, but does not declare its type. */
declare const performance: { now(): number };

const SLICE_DURATION_MS = 30;

/** Runs `job` in time slices, between which the UI renders and handles touches. Rejects once `signal` aborts. */
export async function runJob<Result>(job: Job<Result>, { onProgress, signal }: JobControl): Promise<Result> {
  let sliceStartMs = performance.now();
  while (!signal.aborted) {
    const step = job.next();
    if (step.done) {
      return step.value;
    }
    if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
      onProgress(step.value);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
  }
  throw new Error('job was aborted by its signal');
}
