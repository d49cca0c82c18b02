import { create } from "zustand";

/**
 * Returns a zustand hook whose whole state is saved under the storage key `name`, once
 * `connectPersistedStore` has loaded it. `schema` is a yup schema of that state.
 */
export function createPersistedStore({ name, schema, defaults }) {
  return Object.assign(
    create(() => defaults),
    { persistence: { name, schema } },
  );
}
