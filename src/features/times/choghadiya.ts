import type { Choghadiya, ChoghadiyaId, Interval } from '../../types/times';
import { getItemAt } from '../collections';
import type { SolarDay } from './gah';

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

/** Divides half a day into adjacent slots of equal duration, to the millisecond. */
function listSlots(
  { startMs, endMs }: Interval,
  { sequence, firstIdByWeekday }: Cycle,
  weekdayIndex: number,
): Choghadiya[] {
  const firstIndex = sequence.indexOf(getItemAt(firstIdByWeekday, weekdayIndex));
  const slotDurationMs = (endMs - startMs) / SLOTS_PER_HALF_DAY;
  const slots = [];
  for (let index = 0; index < SLOTS_PER_HALF_DAY; index++) {
    slots.push({
      id: getItemAt(sequence, (firstIndex + index) % sequence.length),
      startMs: startMs + Math.round(slotDurationMs * index),
      endMs: startMs + Math.round(slotDurationMs * (index + 1)),
    });
  }
  return slots;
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
