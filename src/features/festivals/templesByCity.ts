import type { FireTemple } from '../../data/fireTemples';
import type { Translator } from '../../i18n/translator';
import type { EventContent } from '../../types/event';
import { formatPlaceName } from '../cities/cityText';
import { groupItems } from '../collections';
import { compareStrings } from '../text';

export type TempleListRow = { key: string } & (
  | { kind: 'myTemplesHeader' }
  | { kind: 'cityHeader'; city: string }
  | { kind: 'ownTemple'; event: EventContent }
  | { kind: 'temple' | 'followedTemple'; temple: FireTemple }
);

/** Orders `temples` with those of `userCity` first, and the others alphabetically by city. */
export function sortTemples(temples: readonly FireTemple[], userCity: string, t: Translator): FireTemple[] {
  const compareCities = (first: string, second: string) =>
    compareStrings(formatPlaceName(first, t), formatPlaceName(second, t));
  const sortedCities = [...new Set(temples.map(({ city }) => city))].sort(compareCities);
  const cities = new Set([userCity, ...sortedCities]);
  return [...cities].flatMap(city => temples.filter(temple => temple.city === city));
}

/** Groups `temples` under a header for each city, in order of first appearance. */
function listTemplesByCity(temples: FireTemple[]): TempleListRow[] {
  return [...groupItems(temples, ({ city }) => city)].flatMap(([city, cityTemples]): TempleListRow[] => [
    { key: city, kind: 'cityHeader', city },
    ...cityTemples.map((temple): TempleListRow => ({ key: temple.id, kind: 'temple', temple })),
  ]);
}

/** Lists `ownTemples` and the followed `temples` under one header, and then the other `temples` by city. */
export function buildTempleRows(
  ownTemples: EventContent[],
  temples: FireTemple[],
  followedTempleIds: string[],
): TempleListRow[] {
  const isFollowed = ({ id }: FireTemple) => followedTempleIds.includes(id);
  const myRows = [
    ...ownTemples.map((event): TempleListRow => ({ key: event.id, kind: 'ownTemple', event })),
    ...temples
      .filter(isFollowed)
      .map((temple): TempleListRow => ({ key: temple.id, kind: 'followedTemple', temple })),
  ];
  const otherRows = listTemplesByCity(temples.filter(temple => !isFollowed(temple)));
  return myRows.length > 0
    ? [{ key: 'myTemples', kind: 'myTemplesHeader' }, ...myRows, ...otherRows]
    : otherRows;
}
