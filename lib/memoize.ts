/** Caches `compute` by its argument for the process lifetime. Use it only with a bounded set of keys. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, compute(key));
    return valuesByKey.get(key) as Value;
  };
}
