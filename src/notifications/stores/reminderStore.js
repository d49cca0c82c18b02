import { array, boolean, number, object, string } from "yup";
import { createPersistedStore } from "../../shared/stores/persistedStore";
import { createReminderRecords, isSameSetting, MAX_OFFSET_DAYS } from "../lib/reminderSettings";

const offsetSchema = number().integer().min(0).max(MAX_OFFSET_DAYS).required();

export const useReminderStore = createPersistedStore({
  name: "reminders",
  defaults: { birthdayDefault: { isEnabled: true, offsets: [0] }, reminders: [] },
  schema: object({
    birthdayDefault: object({
      isEnabled: boolean().required(),
      offsets: array(offsetSchema).min(1).required(),
    }).required(),
    reminders: array(
      object({
        id: string().required(),
        kind: string().oneOf(["feast", "birthday"]).required(),
        targetId: string().required(),
        offsetDays: offsetSchema,
        enabled: boolean().required(),
      }).required(),
    ).required(),
  }),
});

/**
 * Replaces the records of a target, stored until now under `previousTargetId`. A default setting
 * needs none.
 */
export function saveReminderSetting({
  kind,
  targetId,
  previousTargetId = targetId,
  setting,
  defaultSetting,
}) {
  const records = isSameSetting(setting, defaultSetting)
    ? []
    : createReminderRecords(kind, targetId, setting);
  useReminderStore.setState(({ reminders }) => ({
    reminders: [
      ...reminders.filter((record) => record.kind !== kind || record.targetId !== previousTargetId),
      ...records,
    ],
  }));
}

export function saveBirthdayDefault(birthdayDefault) {
  useReminderStore.setState({ birthdayDefault });
}
