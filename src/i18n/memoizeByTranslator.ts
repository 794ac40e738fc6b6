import type { Translator } from './translator';

/** Returns a function that calls `buildValue` once for each translator. */
export function memoizeByTranslator<Value>(buildValue: (t: Translator) => Value): (t: Translator) => Value {
  const values = new WeakMap<Translator, Value>();
  return t => {
    const value = values.get(t) ?? buildValue(t);
    values.set(t, value);
    return value;
  };
}
