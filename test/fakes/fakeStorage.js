import { createFakeOperations } from "./fakeBehaviour";

/** In-memory key-value storage. `entries` is the Map behind it. */
export function createFakeStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const operations = createFakeOperations({
    getItem: (key) => entries.get(key) ?? null,
    setItem(key, text) {
      entries.set(key, text);
    },
    removeItem(key) {
      entries.delete(key);
    },
    listKeys: () => [...entries.keys()],
  });
  return { ...operations, entries };
}
