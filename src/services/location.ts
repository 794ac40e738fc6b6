import type { Coordinates } from '../types/city';

export type LocationResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

export type LocationService = {
  /** Asks for permission when necessary. Never rejects. */
  requestLocation(): Promise<LocationResult>;
};
