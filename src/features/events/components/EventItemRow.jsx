import { useNavigation } from "@react-navigation/native";
import { Row } from "../../../shared/components/Row";
import { joinDetails } from "../../../shared/lib/frenchText";
import { formatEventTime } from "../lib/eventTexts";
import { EventTile } from "./EventTile";

const MAX_LOCATION_LENGTH = 60;

function shortenLocation(location) {
  const [firstLine] = location.trim().split("\n");
  return firstLine.length > MAX_LOCATION_LENGTH
    ? `${firstLine.slice(0, MAX_LOCATION_LENGTH)}…`
    : firstLine;
}

/** `date` is the day under which the row is listed. */
export function EventItemRow({ item, date }) {
  const navigation = useNavigation();
  const { event, calendar } = item;
  return (
    <Row
      leading={<EventTile event={event} calendar={calendar} />}
      title={item.title}
      subtitle={joinDetails(formatEventTime(event, date), shortenLocation(event.location))}
      hasChevron
      onPress={() => navigation.navigate("EventDetail", { event })}
    />
  );
}
