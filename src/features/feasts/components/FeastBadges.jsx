import { Badge } from "../../../shared/components/Badge";
import { allowsLongWeekend } from "../lib/feastCatalog";

export function FeastBadges({ item }) {
  return (
    <>
      {item.isPublicHoliday && <Badge label="Férié" tone="publicHoliday" />}
      {allowsLongWeekend(item) && <Badge label="Pont possible" tone="schoolHoliday" />}
    </>
  );
}
