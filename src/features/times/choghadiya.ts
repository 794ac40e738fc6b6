import type { Choghadiya, ChoghadiyaId, Interval } from '../../types/times';
import { getItemAt } from '../collections';
import type { SolarDay } from './gah';
import { divideInterval } from './interval';

export type ChoghadiyaQuality = 'good' | 'neutral' | 'bad';

export const CHOGHADIYA_QUALITIES: Record<ChoghadiyaId, ChoghadiyaQuality> = {
  amrit: 'good',
  shubh: 'good',
  labh: 'good',
  chal: 'neutral',
  udveg: 'bad',
  rog: 'bad',
  kaal: 'bad',
};

export const SLOTS_PER_HALF_DAY = 8;

/** `firstIdByWeekday` starts on Sunday. */
type Cycle = { sequence: ChoghadiyaId[]; firstIdByWeekday: ChoghadiyaId[] };

const DAY_CYCLE: Cycle = {
  sequence: ['udveg', 'chal', 'labh', 'amrit', 'kaal', 'shubh', 'rog'],
  firstIdByWeekday: ['udveg', 'amrit', 'rog', 'labh', 'shubh', 'chal', 'kaal'],
};

const NIGHT_CYCLE: Cycle = {
  sequence: ['shubh', 'amrit', 'chal', 'rog', 'kaal', 'labh', 'udveg'],
  firstIdByWeekday: ['shubh', 'chal', 'kaal', 'udveg', 'amrit', 'rog', 'labh'],
};

function listSlots(
  interval: Interval,
  { sequence, firstIdByWeekday }: Cycle,
  weekdayIndex: number,
): Choghadiya[] {
  const firstIndex = sequence.indexOf(getItemAt(firstIdByWeekday, weekdayIndex));
  return divideInterval(interval, SLOTS_PER_HALF_DAY).map(({ startMs, endMs }, index) => ({
    id: getItemAt(sequence, (firstIndex + index) % sequence.length),
    startMs,
    endMs,
  }));
}

/** Lists the 8 day slots and then the 8 night slots. `weekdayIndex` is the weekday of the sunrise. */
export function listChoghadiyas(
  { sunriseMs, sunsetMs, nextSunriseMs }: SolarDay,
  weekdayIndex: number,
): Choghadiya[] {
  return [
    ...listSlots({ startMs: sunriseMs, endMs: sunsetMs }, DAY_CYCLE, weekdayIndex),
    ...listSlots({ startMs: sunsetMs, endMs: nextSunriseMs }, NIGHT_CYCLE, weekdayIndex),
  ];
}
