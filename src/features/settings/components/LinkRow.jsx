import { useNavigation } from "@react-navigation/native";
import { IconTile } from "../../../shared/components/IconTile";
import { Row } from "../../../shared/components/Row";

/** A row that opens the screen `routeName`. */
export function LinkRow({ routeName, icon, tone, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      hasChevron
      onPress={() => navigation.navigate(routeName)}
      {...rowProps}
    />
  );
}
