/** A long computation that yields its progress, from 0 to 1, wherever it can be suspended. */
export type Job<Result> = Generator<number, Result, void>;

/** Maps `items`, and yields a progress from `startProgress` to `endProgress` after each one. */
export function* mapWithProgress<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  { startProgress = 0, endProgress = 1 } = {},
): Job<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    yield startProgress + ((endProgress - startProgress) * results.length) / items.length;
  }
  return results;
}
