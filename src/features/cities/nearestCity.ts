import type { City, Coordinates } from '../../types/city';
import { getUtcOffsetMs, isTimeZone } from '../calendar/timeZone';

type DeviceTime = { nowMs: number; timeZone: string };

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Within this distance, the sun times of a city are within about a minute of the user's own. */
const CITY_RADIUS_KM = 25;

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

export function isWithinCity(position: Coordinates, city: Coordinates): boolean {
  return computeDistanceKm(position, city) <= CITY_RADIUS_KM;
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

/** Near a border, the nearest city may not keep the user's time. */
function findNearestCityWithOffset(
  cities: City[],
  position: Coordinates,
  { nowMs, timeZone }: DeviceTime,
): City | undefined {
  if (!isTimeZone(timeZone)) {
    return undefined;
  }
  const offsetMs = getUtcOffsetMs(nowMs, timeZone);
  const sameOffsetCities = cities.filter(
    city => isTimeZone(city.timeZone) && getUtcOffsetMs(nowMs, city.timeZone) === offsetMs,
  );
  return sameOffsetCities.length > 0 ? findNearest(sameOffsetCities, position) : undefined;
}

/** Rounds `position` to 0.1 degree, which changes a sun time by seconds and stores no exact location. */
function moveCity(city: City, position: Coordinates): City {
  const lat = Number(position.lat.toFixed(1));
  const lng = Number(position.lng.toFixed(1));
  return { ...city, id: `${city.id}@${lat},${lng}`, lat, lng, isOutsideCity: true };
}

/**
 * Returns the nearest city when it is within 25 km. Otherwise returns `position` with the name and zone of a
 * city in the surroundings, by preference one that keeps the phone's time.
 */
export function findNearestCity(cities: City[], position: Coordinates, deviceTime: DeviceTime): City {
  const nearestCity = findNearestSupportedCity(cities, position);
  if (isWithinCity(position, nearestCity)) {
    return nearestCity;
  }
  const maxDistanceKm = computeDistanceKm(position, nearestCity) + MAX_EXTRA_DISTANCE_KM;
  const surroundingCities = cities.filter(city => computeDistanceKm(position, city) <= maxDistanceKm);
  return moveCity(
    findNearestCityWithOffset(surroundingCities, position, deviceTime) ?? nearestCity,
    position,
  );
}
