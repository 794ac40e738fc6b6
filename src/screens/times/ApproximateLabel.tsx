import { useEffect, useState } from 'react';
import { Pill } from '../../components/atoms/Pill';
import { useTranslator } from '../../i18n/useTranslator';
import { useRuntime } from '../../runtime/RuntimeContext';
import { findCachedSunTimes } from '../../store/sunTimesStore';
import type { IsoDate } from '../../types/calendar';
import type { City } from '../../types/city';

/** Shows whether the cache lacked `date` at mount, and fills the cache when it did. Key it by city and date. */
export function ApproximateLabel({ city, date }: { city: City; date: IsoDate }) {
  const t = useTranslator();
  const { sunTimesStore, refreshSunTimes } = useRuntime();
  const [isCacheMiss] = useState(() => !findCachedSunTimes(sunTimesStore.getState(), city, date));
  useEffect(() => {
    if (isCacheMiss) {
      refreshSunTimes().catch(console.error);
    }
  }, [isCacheMiss, refreshSunTimes]);
  return isCacheMiss ? <Pill tone="neutral" label={t('times.approximate')} /> : null;
}
