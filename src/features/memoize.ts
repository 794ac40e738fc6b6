type Cache<Key, Value> = { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown };

/** Returns a function that calls `computeValue` once for each key. */
export function memoize<Key, Value>(
  computeValue: (key: Key) => Value,
  cache: Cache<Key, Value> = new Map(),
): (key: Key) => Value {
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}

/** Like `memoize`, but a value is garbage collected with its key, such as a translator or a city. */
export function memoizeByObject<Key extends object, Value>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  return memoize(computeValue, new WeakMap<Key, Value>());
}
