import type { EventOccurrence } from '../../types/event';

const DAWN_OBSERVANCE_IDS = ['chaharum'];

/** Returns whether `occurrence` is a ceremony that begins at or before dawn on its date. */
export function isDawnObservance(occurrence: EventOccurrence): boolean {
  return occurrence.basis === 'observance' && DAWN_OBSERVANCE_IDS.includes(occurrence.observanceId);
}
