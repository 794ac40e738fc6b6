import { findRojInvocation } from '../../features/prayers/prayerCatalog';

/** Returns the first verse of the invocation of `rojIndex`. */
export function useInvocationLines(rojIndex: number): string[] {
  return findRojInvocation(rojIndex)?.texts[0]?.body.split('\n\n')[0]?.split('\n') ?? [];
}
