/** Returns a function that calls `computeValue` once for each key. */
export function memoize<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return key => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = computeValue(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}
