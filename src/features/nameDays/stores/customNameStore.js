import { array, object } from "yup";
import { createPersistedStore } from "../../../shared/stores/persistedStore";
import { customNameDaySchema } from "../lib/customNameValidation";

export const useCustomNameStore = createPersistedStore({
  name: "customNames",
  defaults: { customNameDays: [] },
  schema: object({ customNameDays: array(customNameDaySchema.required()).required() }),
});

export function useCustomNameDays() {
  return useCustomNameStore((state) => state.customNameDays);
}

export function deleteCustomNameDay(entryId) {
  useCustomNameStore.setState(({ customNameDays }) => ({
    customNameDays: customNameDays.filter(({ id }) => id !== entryId),
  }));
}

export function saveCustomNameDay(entry) {
  useCustomNameStore.setState(({ customNameDays }) => ({
    customNameDays: [...customNameDays.filter(({ id }) => id !== entry.id), entry],
  }));
}
