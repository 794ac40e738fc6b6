import type { EventRepeat } from '../../types/event';

/** Splits `repeat` into the repeats that another calendar holds as separate series. */
export function splitRepeat(repeat: EventRepeat): EventRepeat[] {
  return repeat === 'yearlyGregorianAndParsi' ? ['yearlyGregorian', 'yearlyParsi'] : [repeat];
}
