import type { Reckoning } from '../../types/calendar';
import { convertToParsiDate } from '../calendar/parsiDate';
import { getPrayer, getRojInvocationId, type Prayer } from '../prayers/prayerCatalog';
import { getObservanceType, type ObservanceType } from './observanceNames';
import type { Observance } from './remembrance';

/** The Roj of the Fravashis. */
const FARVARDIN_ROJ_INDEX = 19;

const FIRST_DAYS_PRAYER_IDS: Partial<Record<ObservanceType, string[]>> = {
  paidust: ['kusti', 'sarosh-baj', 'namaskar-dokhma'],
  sarosh: ['sarosh-baj', 'gah-prayer-aiwisruthrem', 'yasht-sarosh-vadi'],
  uthamna: ['niyayesh-khorshed', 'niyayesh-meher', 'gah-prayer-uzirin', 'yasht-sarosh-hadokht'],
  dawnUthamna: ['gah-prayer-ushahin', 'yasht-sarosh-hadokht', 'niyayesh-mah-bokhtar', 'niyayesh-atash'],
  chaharum: ['hoshbam', 'gah-prayer-havan'],
};

/** A later observance has the invocations of its own Roj, unless it is on a Gatha day, and of the Fravashis. */
export function listObservancePrayers({ id, date }: Observance, reckoning: Reckoning): Prayer[] {
  const day = convertToParsiDate(date, reckoning);
  const rojIndexes = day.kind === 'roj' ? [day.rojIndex, FARVARDIN_ROJ_INDEX] : [FARVARDIN_ROJ_INDEX];
  const prayerIds =
    FIRST_DAYS_PRAYER_IDS[getObservanceType(id)] ?? [...new Set(rojIndexes)].map(getRojInvocationId);
  return prayerIds.map(getPrayer);
}
