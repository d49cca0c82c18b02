import { Badge } from "../../../shared/components/Badge";
import { BadgedRow } from "../../../shared/components/BadgedRow";
import { IconTile } from "../../../shared/components/IconTile";
import { useOpenFeast } from "../hooks/useOpenFeast";
import { getFeastAppearance } from "./feastAppearance";

export function FeastItemRow({ item, subtitle = item.subtitle }) {
  const openFeast = useOpenFeast();
  return (
    <BadgedRow
      leading={<IconTile {...getFeastAppearance(item)} />}
      title={item.title}
      subtitle={subtitle}
      badge={item.isPublicHoliday && <Badge label="Férié" tone="publicHoliday" />}
      onPress={() => openFeast(item)}
    />
  );
}
