import { useNavigation } from "@react-navigation/native";
import Church from "lucide-react-native/icons/church";
import { IconTile } from "../../../shared/components/IconTile";
import { Row } from "../../../shared/components/Row";

export function SaintItemRow({ item, leading = <IconTile icon={Church} tone="feast" /> }) {
  const navigation = useNavigation();
  return (
    <Row
      leading={leading}
      title={item.title}
      subtitle={item.subtitle}
      onPress={() => navigation.navigate("SaintDetail", { date: item.startDate })}
    />
  );
}
