import { useNavigation } from "@react-navigation/native";
import { IconTile } from "../../../shared/components/IconTile";
import { Row } from "../../../shared/components/Row";
import { getPeriodIcon } from "./periodIcons";

export function SchoolHolidayItemRow({ item, subtitle = item.subtitle }) {
  const navigation = useNavigation();
  return (
    <Row
      leading={<IconTile icon={getPeriodIcon(item.period)} tone="schoolHoliday" />}
      title={item.title}
      subtitle={subtitle}
      hasChevron
      onPress={() => navigation.navigate("SchoolPeriodDetail", { periodId: item.sourceId })}
    />
  );
}
