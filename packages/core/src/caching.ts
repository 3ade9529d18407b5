/** Returns a getter that calls `build` on first use and caches its result. */
export function createLazyGetter<Value extends object>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}

/** The cache is unbounded: use it only for keys from the reference data, never for user input. */
export function memoiseByKey<Key, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = create(key);
    cache.set(key, value);
    return value;
  };
}
