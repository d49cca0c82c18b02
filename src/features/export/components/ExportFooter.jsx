import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { Button } from "../../../shared/components/Button";
import { ScreenFooter } from "../../../shared/components/ScreenFooter";

/** The footer that opens an export sheet. Children follow the button. */
export function ExportFooter({ onPress, children }) {
  return (
    <ScreenFooter>
      <Button label="Ajouter au calendrier" icon={CalendarPlus} onPress={onPress} />
      {children}
    </ScreenFooter>
  );
}
