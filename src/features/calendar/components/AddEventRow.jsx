import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { Icon } from "../../../shared/components/Icon";
import { Row } from "../../../shared/components/Row";
import { useAddEvent } from "../../events/hooks/useAddEvent";

export function AddEventRow({ date }) {
  const addEvent = useAddEvent();
  return (
    <Row
      leading={
        <View className="h-11 w-11 items-center justify-center rounded-tile border border-dashed border-secondaryText/40">
          <Icon icon={Plus} color="secondaryText" size={20} />
        </View>
      }
      title="Ajouter un événement"
      titleColor="secondaryText"
      onPress={() => addEvent(date)}
    />
  );
}
