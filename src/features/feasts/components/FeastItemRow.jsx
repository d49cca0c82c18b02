import { useNavigation } from "@react-navigation/native";
import { Badge } from "../../../shared/components/Badge";
import { BadgedRow } from "../../../shared/components/BadgedRow";
import { IconTile } from "../../../shared/components/IconTile";
import { getFeastAppearance } from "./feastAppearance";

export function FeastItemRow({ item, subtitle = item.subtitle }) {
  const navigation = useNavigation();
  return (
    <BadgedRow
      leading={<IconTile {...getFeastAppearance(item)} />}
      title={item.title}
      subtitle={subtitle}
      badge={item.isPublicHoliday && <Badge label="Férié" tone="publicHoliday" />}
      onPress={() =>
        navigation.navigate("FeastDetail", { feastId: item.sourceId, date: item.startDate })
      }
    />
  );
}
