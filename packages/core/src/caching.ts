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

const MAX_CACHED_TEXT_LENGTH = 80;
const MAX_CACHED_TEXT_COUNT = 500;

/** Bounded in the number and length of its keys, so it is safe for user input. */
export function memoiseShortText<Value>(create: (text: string) => Value): (text: string) => Value {
  const cache = new Map<string, Value>();
  return (text) => {
    const cachedValue = cache.get(text);
    if (cachedValue !== undefined) return cachedValue;
    const value = create(text);
    if (cache.size >= MAX_CACHED_TEXT_COUNT) cache.clear();
    if (text.length <= MAX_CACHED_TEXT_LENGTH) cache.set(text, value);
    return value;
  };
}
