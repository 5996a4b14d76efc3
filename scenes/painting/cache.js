/** A least-recently-used cache. The returned function calls `createValue` only for a new `key`. */
export function createCache(capacity) {
  const entries = new Map();
  return (key, createValue) => {
    const value = entries.get(key) ?? createValue();
    entries.delete(key);
    entries.set(key, value);
    if (entries.size > capacity) entries.delete(entries.keys().next().value);
    return value;
  };
}
