import { indexReminderSettings } from "../../../notifications/lib/reminderSettings";
import { saveReminderSetting, useReminderStore } from "../../../notifications/stores/reminderStore";
import { DEFAULT_FEAST_SETTING } from "../lib/feastReminders";

export function useFeastReminder(feastId) {
  const storedSetting = useReminderStore((state) =>
    indexReminderSettings(state.reminders).feast.get(feastId),
  );
  return {
    setting: storedSetting ?? DEFAULT_FEAST_SETTING,
    save: (setting) =>
      saveReminderSetting({
        kind: "feast",
        targetId: feastId,
        setting,
        defaultSetting: DEFAULT_FEAST_SETTING,
      }),
  };
}
