import { useShallow } from "zustand/react/shallow";
import { saveReminderSetting, useReminderStore } from "../../../notifications/stores/reminderStore";
import { resolveBirthdaySetting } from "../lib/birthdayReminders";
import { getPersonReference } from "../lib/personReferences";

export function useBirthdayReminder(person) {
  // A flat array compares by value, so another person's change does not render this one again.
  const [storedTargetId, isEnabled, ...offsets] = useReminderStore(
    useShallow((state) => {
      const { targetId, setting } = resolveBirthdaySetting(person, state);
      return [targetId, setting.isEnabled, ...setting.offsets];
    }),
  );

  function save(setting) {
    saveReminderSetting({
      kind: "birthday",
      targetId: getPersonReference(person),
      previousTargetId: storedTargetId,
      setting,
      defaultSetting: useReminderStore.getState().birthdayDefault,
    });
  }

  return { setting: { isEnabled, offsets }, save };
}
