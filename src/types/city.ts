export type Coordinates = { lat: number; lng: number };

export type City = Coordinates & {
  id: string;
  name: string;
  /** Set only where the country has several cities of this name. */
  region?: string;
  country: string;
  /** An IANA time zone name. */
  timeZone: string;
};
