import { Platform } from "react-native";
import { buildCallUrl, buildSmsUrl } from "../lib/contactLinks";
import { showDialog } from "../stores/dialogStore";
import { useServices } from "./useServices";

/** Returns actions that open another app, and that show the number or address when none can. */
export function usePhoneActions() {
  const { linking } = useServices();

  function openUrl(url, title, message) {
    return linking.openUrl(url).catch(() => showDialog({ title, message, cancelLabel: "Fermer" }));
  }

  return {
    callNumber: (phoneNumber) =>
      openUrl(
        buildCallUrl(phoneNumber),
        "Appel impossible",
        `Cet appareil ne peut pas passer l’appel. Composez le ${phoneNumber} depuis un téléphone.`,
      ),
    composeSms: (phoneNumber, body) =>
      openUrl(
        buildSmsUrl(phoneNumber, body, Platform.OS),
        "Message impossible",
        `Cet appareil ne peut pas envoyer de SMS. Écrivez au ${phoneNumber} depuis un téléphone.`,
      ),
    openWebsite: (url) =>
      openUrl(url, "Site inaccessible", `Cet appareil ne peut pas ouvrir ${url}`),
  };
}
