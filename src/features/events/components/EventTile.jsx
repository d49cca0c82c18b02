import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";
import { ColorDot } from "../../../shared/components/ColorDot";
import { IconTile } from "../../../shared/components/IconTile";

export function getEventIcon(event) {
  return event.allDay ? CalendarDays : Clock;
}

/** A calendar can have any colour, so it is a dot on the tile and never the icon's own colour. */
export function EventTile({ event, calendar }) {
  return (
    <View>
      <IconTile icon={getEventIcon(event)} />
      <View className="absolute -bottom-0.5 -right-0.5 rounded-full bg-surface p-0.5">
        <ColorDot color={calendar.color} />
      </View>
    </View>
  );
}
