import { array, boolean, object, string } from "yup";
import { ZONES } from "../lib/zones";
import { createPersistedStore } from "./persistedStore";

const stringListSchema = array(string().required()).required();

export const usePreferencesStore = createPersistedStore({
  name: "preferences",
  defaults: {
    onboarded: false,
    zone: null,
    reminderTime: "09:00",
    appearance: "system",
    hiddenFeastIds: [],
    hiddenTraditions: [],
    // CalendarItem kinds switched off in the Month legend.
    hiddenItemKinds: [],
    // Android reuses calendar ids, so a calendar is stored with its title and account.
    defaultCalendar: null,
    calendarVisibility: [],
  },
  schema: object({
    onboarded: boolean().required(),
    zone: string()
      .oneOf(ZONES.map((zone) => zone.id))
      .when("onboarded", ([onboarded], schema) =>
        onboarded ? schema.required() : schema.nullable(),
      ),
    reminderTime: string()
      .matches(/^([01]\d|2[0-3]):[0-5]\d$/)
      .required(),
    appearance: string().oneOf(["system", "light", "dark"]).required(),
    hiddenFeastIds: stringListSchema,
    hiddenTraditions: stringListSchema,
    hiddenItemKinds: stringListSchema,
    defaultCalendar: createCalendarReferenceSchema().nullable().defined(),
    calendarVisibility: array(
      createCalendarReferenceSchema().shape({ isVisible: boolean().required() }).required(),
    ).required(),
  }),
});

function createCalendarReferenceSchema() {
  return object({
    id: string().required(),
    title: string().defined(),
    accountName: string().defined(),
  });
}

export function updatePreferences(changes) {
  usePreferencesStore.setState(changes);
}
