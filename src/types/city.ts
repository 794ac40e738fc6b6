export type Coordinates = { lat: number; lng: number };

export type City = Coordinates & {
  id: string;
  name: string;
  /** Tells apart the cities of one name in a country: a US state code, or "near" a larger city. */
  region?: string;
  country: string;
  /** An IANA time zone name. */
  timeZone: string;
};

/** One entry of `data/cities.json`. `region` may be empty. */
export type CityRow = [
  id: string,
  name: string,
  region: string,
  country: string,
  lat: number,
  lng: number,
  timeZone: string,
  ...aliases: string[],
];
