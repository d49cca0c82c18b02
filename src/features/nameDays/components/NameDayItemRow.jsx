import { useNavigation } from "@react-navigation/native";
import Flower2 from "lucide-react-native/icons/flower-2";
import { IconTile } from "../../../shared/components/IconTile";
import { Row } from "../../../shared/components/Row";
import { useToday } from "../../../shared/hooks/useToday";
import { NameDayPersonRow } from "./NameDayPersonRow";

export function NameDayItemRow({ item, subtitle = item.subtitle }) {
  const navigation = useNavigation();
  const today = useToday();
  const openDetail = () => navigation.navigate("NameDayDetail", { date: item.startDate });

  if (item.people.length === 1) {
    return (
      <NameDayPersonRow
        person={item.people[0]}
        canWish={item.startDate === today}
        subtitle={subtitle}
        onPress={openDetail}
      />
    );
  }
  return (
    <Row
      leading={<IconTile icon={Flower2} tone="nameDay" />}
      title={item.title}
      subtitle={subtitle}
      hasChevron
      onPress={openDetail}
    />
  );
}
