/** Wraps a pure function so that it runs at most once for each key. */
export function memoize<Key, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const entries = new Map<Key, { value: Value }>();
  return (key) => {
    const entry = entries.get(key) ?? { value: computeValue(key) };
    entries.set(key, entry);
    return entry.value;
  };
}

/** Defers a computation to its first use. */
export function createLazyValue<Value>(computeValue: () => Value): () => Value {
  let entry: { value: Value } | undefined;
  return () => (entry ??= { value: computeValue() }).value;
}
