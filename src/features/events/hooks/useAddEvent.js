import { useNavigation } from "@react-navigation/native";
import { usePermission } from "../../../shared/queries/usePermission";
import { showDialog } from "../../../shared/stores/dialogStore";

/** Returns `addEvent(date)`, which opens the editor or first explains the missing permission. */
export function useAddEvent() {
  const navigation = useNavigation();
  const permission = usePermission("calendarStore");

  return function addEvent(date) {
    const openEditor = () => navigation.navigate("EventEditor", { date });
    if (permission.status !== "requestable" && permission.status !== "blocked") {
      openEditor();
      return;
    }

    async function requestAndOpen() {
      if ((await permission.request()) === "granted") openEditor();
    }
    showDialog({
      title: "Accès au calendrier requis",
      message: "Almacoq enregistre vos événements dans le calendrier du téléphone.",
      actions: [
        permission.status === "requestable"
          ? { label: "Autoriser", onPress: requestAndOpen }
          : { label: "Ouvrir les réglages", onPress: permission.openSettings },
      ],
    });
  };
}
