import Plus from "lucide-react-native/icons/plus";
import { IconButton } from "../../../shared/components/IconButton";
import { useAddEvent } from "../hooks/useAddEvent";

export function AddEventButton({ date }) {
  const addEvent = useAddEvent();
  return (
    <IconButton
      icon={Plus}
      variant="filled"
      label="Nouvel événement"
      onPress={() => addEvent(date)}
    />
  );
}
