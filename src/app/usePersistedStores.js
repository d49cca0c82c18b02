import { useEffect, useState } from "react";
import { useHiddenPeopleStore } from "../features/birthdays/stores/hiddenPeopleStore";
import { useCustomNameStore } from "../features/nameDays/stores/customNameStore";
import { useReminderStore } from "../notifications/stores/reminderStore";
import { usePreferencesStore } from "../shared/stores/preferencesStore";
import { connectPersistedStore } from "../shared/stores/storageConnection";

const PERSISTED_STORES = [
  usePreferencesStore,
  useReminderStore,
  useHiddenPeopleStore,
  useCustomNameStore,
];

/** Connects every persisted store to `storage`, and returns true once each has loaded or failed. */
export function usePersistedStores(storage) {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const connections = PERSISTED_STORES.map((store) => connectPersistedStore(store, storage));
    Promise.all(connections.map(({ loaded }) => loaded)).then(() => setIsLoaded(true));
    return () => connections.forEach(({ disconnect }) => disconnect());
  }, [storage]);

  return isLoaded;
}
