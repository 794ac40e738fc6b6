/** Android cannot read a value over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_JSON_LENGTH = 650_000;

/** Splits `items` into one or more parts, each of which fits in one stored value as JSON. */
export function splitByValueLimit<Item>(items: Item[]): Item[][] {
  if (items.length <= 1 || JSON.stringify(items).length <= MAX_JSON_LENGTH) {
    return [items];
  }
  const middleIndex = Math.floor(items.length / 2);
  return [items.slice(0, middleIndex), items.slice(middleIndex)].flatMap(splitByValueLimit);
}
