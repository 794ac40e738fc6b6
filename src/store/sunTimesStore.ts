import { isPlainObject } from '../features/objects';
import { computeSunTimes, type SunTimes } from '../features/times/sunTimes';
import type { IsoDate } from '../types/calendar';
import type { City } from '../types/city';
import { createPersistedStore } from './persistedStore';
import type { RecordStorage } from './recordStorage';

export type SunTimesCache = {
  cityId: string | null;
  fetchedAtMs: number;
  sunTimesByDate: Record<IsoDate, SunTimes>;
};

function isSunTimes(value: unknown): boolean {
  return (
    isPlainObject(value) &&
    typeof value.solarNoonMs === 'number' &&
    [value.sunriseMs, value.sunsetMs].every(instantMs => instantMs === null || typeof instantMs === 'number')
  );
}

function parseCache(data: unknown): SunTimesCache {
  const cache = data as SunTimesCache;
  if (!Object.values(cache.sunTimesByDate).every(isSunTimes)) {
    throw new TypeError('sunTimesByDate must contain only SunTimes values');
  }
  return cache;
}

export function findCachedSunTimes(cache: SunTimesCache, city: City, date: IsoDate): SunTimes | undefined {
  return cache.cityId === city.id ? cache.sunTimesByDate[date] : undefined;
}

export function createSunTimesStore(storage: RecordStorage) {
  const store = createPersistedStore<SunTimesCache>(storage, {
    key: 'sunTimes',
    format: { migrations: [], parseData: parseCache },
    initialState: { cityId: null, fetchedAtMs: 0, sunTimesByDate: {} },
  });

  function getSunTimes(city: City, date: IsoDate): SunTimes {
    return findCachedSunTimes(store.getState(), city, date) ?? computeSunTimes(city, date);
  }

  return { ...store, getSunTimes };
}
