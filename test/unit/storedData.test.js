import * as fc from "fast-check";
import { useHiddenPeopleStore } from "../../src/features/birthdays/stores/hiddenPeopleStore";
import { useCustomNameStore } from "../../src/features/nameDays/stores/customNameStore";
import { useReminderStore } from "../../src/notifications/stores/reminderStore";
import { usePreferencesStore } from "../../src/shared/stores/preferencesStore";
import {
  connectPersistedStore,
  useStorageFailureStore,
} from "../../src/shared/stores/storageConnection";
import { createFakeStorage } from "../fakes/fakeStorage";
import format1 from "../fixtures/storageFormat1.json";
import { PROPERTY_OPTIONS } from "../support/propertyOptions";

const STORES = [usePreferencesStore, useReminderStore, useHiddenPeopleStore, useCustomNameStore];

/** Loads `store` from `text`, changes it once, and returns what happened. */
async function loadAndChange(store, text) {
  const { name } = store.persistence;
  const storage = createFakeStorage({ [name]: text });
  const { loaded, disconnect } = connectPersistedStore(store, storage);
  await loaded;
  const loadedState = store.getState();
  const failureKind = useStorageFailureStore.getState()[name]?.kind;
  store.setState({ ...loadedState });
  disconnect();
  return { loadedState, failureKind, hasWritten: storage.calls.includes("setItem") };
}

describe.each(STORES.map((store) => [store.persistence.name, store]))("%s", (name, store) => {
  const validText = JSON.stringify(format1[name]);

  test("loads format 1 whole", async () => {
    expect((await loadAndChange(store, validText)).loadedState).toEqual(format1[name].data);
  });

  test("never overwrites a later format", async () => {
    expect(
      await loadAndChange(store, JSON.stringify({ ...format1[name], version: 2 })),
    ).toMatchObject({ failureKind: "corrupt", hasWritten: false });
  });

  test("keeps its defaults and writes nothing after unreadable text", async () => {
    const truncatedText = fc.nat(validText.length - 1).map((length) => validText.slice(0, length));
    const wrongDocument = fc.jsonValue().map((data) => JSON.stringify({ version: 1, data }));
    await fc.assert(
      fc.asyncProperty(fc.oneof(truncatedText, wrongDocument, fc.json()), async (text) => {
        expect(await loadAndChange(store, text)).toEqual({
          loadedState: store.getInitialState(),
          failureKind: "corrupt",
          hasWritten: false,
        });
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 },
    );
  });
});
