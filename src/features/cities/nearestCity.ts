import type { City, Coordinates } from '../../types/city';
import { getUtcOffsetMs, isTimeZone } from '../calendar/timeZone';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** How much farther than the nearest city a city with the phone's UTC offset may be, and still be preferred. */
const MAX_EXTRA_DISTANCE_KM = 400;

function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** `candidates` must not be empty. */
export function findNearest<Candidate extends Coordinates>(
  candidates: Candidate[],
  position: Coordinates,
): Candidate {
  return candidates
    .map(candidate => ({ candidate, distanceKm: computeDistanceKm(position, candidate) }))
    .reduce((nearest, next) => (next.distanceKm < nearest.distanceKm ? next : nearest)).candidate;
}

/** Skips the zones that `Intl` does not know. Each check creates a formatter, so only the nearest is checked. */
function findNearestSupportedCity(cities: City[], position: Coordinates): City {
  const nearestCity = findNearest(cities, position);
  if (isTimeZone(nearestCity.timeZone)) {
    return nearestCity;
  }
  const otherCities = cities.filter(city => city.timeZone !== nearestCity.timeZone);
  return findNearestSupportedCity(otherCities, position);
}

/** Prefers a city that keeps the phone's time, because near a border the nearest city may not. */
export function findNearestCity(
  cities: City[],
  position: Coordinates,
  { nowMs, timeZone }: { nowMs: number; timeZone: string },
): City {
  const nearestCity = findNearestSupportedCity(cities, position);
  if (!isTimeZone(timeZone)) {
    return nearestCity;
  }
  const maxDistanceKm = computeDistanceKm(position, nearestCity) + MAX_EXTRA_DISTANCE_KM;
  const offsetMs = getUtcOffsetMs(nowMs, timeZone);
  const sameOffsetCities = cities.filter(
    city =>
      computeDistanceKm(position, city) <= maxDistanceKm &&
      isTimeZone(city.timeZone) &&
      getUtcOffsetMs(nowMs, city.timeZone) === offsetMs,
  );
  return sameOffsetCities.length > 0 ? findNearest(sameOffsetCities, position) : nearestCity;
}
