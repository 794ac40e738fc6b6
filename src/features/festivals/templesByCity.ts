import type { FireTemple } from '../../data/fireTemples';
import { groupItems } from '../collections';

export type TempleListRow = { kind: 'cityHeader'; city: string } | { kind: 'temple'; temple: FireTemple };

/** Orders `temples` with those of `userCity` first, and the others alphabetically by city. */
export function sortTemples(temples: readonly FireTemple[], userCity: string): FireTemple[] {
  const cities = new Set([userCity, ...temples.map(({ city }) => city).sort()]);
  return [...cities].flatMap(city => temples.filter(temple => temple.city === city));
}

/** Groups `temples` under a header for each city, in order of first appearance. */
export function listTemplesByCity(temples: FireTemple[]): TempleListRow[] {
  return [...groupItems(temples, ({ city }) => city)].flatMap(([city, cityTemples]): TempleListRow[] => [
    { kind: 'cityHeader', city },
    ...cityTemples.map((temple): TempleListRow => ({ kind: 'temple', temple })),
  ]);
}
