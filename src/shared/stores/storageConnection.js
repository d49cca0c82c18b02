import { create } from "zustand";
import { parseDocument, serializeDocument } from "../lib/storedDocuments";
import { withTimeout } from "../lib/timeouts";

const STORAGE_TIMEOUT_MS = 5000;

/**
 * The current failure of each persisted store, by store name: `{ kind, error, retry, reset }`.
 * `kind` is "read", "corrupt" or "write"; only a "corrupt" failure has `reset`.
 */
export const useStorageFailureStore = create(() => ({}));

function setFailure(name, failure) {
  const { [name]: previousFailure, ...otherFailures } = useStorageFailureStore.getState();
  if (!failure && !previousFailure) return;
  useStorageFailureStore.setState(
    failure ? { ...otherFailures, [name]: failure } : otherFailures,
    true,
  );
}

/**
 * Loads `store` from `storage` and saves its later changes. Until a load succeeds, the store works
 * in memory only, so that unreadable data is never overwritten. Returns `{ loaded, disconnect }`.
 */
export function connectPersistedStore(store, storage) {
  const { name, schema } = store.persistence;
  let isWritable = false;

  async function saveState() {
    if (!isWritable) return;
    try {
      await withTimeout(
        storage.setItem(name, serializeDocument(store.getState())),
        STORAGE_TIMEOUT_MS,
        `Writing key ${name}`,
      );
      setFailure(name, null);
    } catch (error) {
      setFailure(name, { kind: "write", error, retry: saveState });
    }
  }

  async function replaceCorruptText(text) {
    try {
      await storage.setItem(`${name}.corrupt`, text);
    } catch (error) {
      setFailure(name, { kind: "read", error, retry: loadState });
      return;
    }
    isWritable = true;
    await saveState();
  }

  async function loadState() {
    let text;
    try {
      text = await withTimeout(storage.getItem(name), STORAGE_TIMEOUT_MS, `Reading key ${name}`);
      if (text !== null) store.setState(parseDocument(text, schema));
    } catch (error) {
      const failure =
        text === undefined
          ? { kind: "read" }
          : { kind: "corrupt", reset: () => replaceCorruptText(text) };
      setFailure(name, { ...failure, error, retry: loadState });
      return;
    }
    isWritable = true;
    setFailure(name, null);
    const hasUnsavedChanges = text === null && store.getState() !== store.getInitialState();
    if (hasUnsavedChanges) await saveState();
  }

  store.setState(store.getInitialState(), true);
  setFailure(name, null);
  return { disconnect: store.subscribe(saveState), loaded: loadState() };
}
