import { IconTile } from "../../../shared/components/IconTile";
import { Row } from "../../../shared/components/Row";
import { usePermission } from "../../../shared/queries/usePermission";

const STATUS_LABELS = {
  loading: "Vérification…",
  granted: "Accès autorisé",
  limited: "Accès partiel · Modifier dans les réglages",
  requestable: "Pas encore autorisé · Autoriser",
  blocked: "Accès refusé · Ouvrir les réglages",
  unavailable: "État inconnu · Ouvrir les réglages",
};

export function PermissionRow({ serviceName, icon, title }) {
  const { status, isGranted, request, openSettings } = usePermission(serviceName);
  return (
    <Row
      leading={<IconTile icon={icon} tone={isGranted ? "schoolHoliday" : "publicHoliday"} />}
      title={title}
      subtitle={STATUS_LABELS[status]}
      hasChevron
      onPress={status === "requestable" ? request : openSettings}
    />
  );
}
