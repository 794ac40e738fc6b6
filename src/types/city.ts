export type Coordinates = { lat: number; lng: number };

export type City = Coordinates & {
  id: string;
  name: string;
  /** A state or province, or "near" a larger city when that does not tell two cities apart. */
  region?: string;
  country: string;
  /** An IANA time zone name. */
  timeZone: string;
  /** True when the coordinates are the user's own, and `name` is only the nearest city. */
  isOutsideCity?: boolean;
};
