import { usePermission } from "../../shared/queries/usePermission";
import { showDialog } from "../../shared/stores/dialogStore";

/**
 * Returns whether `reminder` (`{ setting, save }`) will fire, and a setter that first obtains the
 * notification permission, or explains how to grant it. The setter resolves to whether it saved.
 */
export function useReminderSwitch({ setting, save }) {
  const permission = usePermission("notifier");

  async function setIsOn(isEnabled) {
    if (permission.isGranted || (await permission.request()) === "granted") {
      save({ ...setting, isEnabled });
      return true;
    }
    showDialog({
      title: "Notifications désactivées",
      message: "Autorisez les notifications d’Almacoq pour recevoir vos rappels.",
      actions: [{ label: "Ouvrir les réglages", onPress: permission.openSettings }],
    });
    return false;
  }

  return { isOn: permission.isGranted && setting.isEnabled, setIsOn };
}
