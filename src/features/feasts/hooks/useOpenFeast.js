import { useNavigation } from "@react-navigation/native";

/** Returns a function that opens the detail of a feast's CalendarItem. */
export function useOpenFeast() {
  const navigation = useNavigation();
  return (item) =>
    navigation.navigate("FeastDetail", { feastId: item.sourceId, date: item.startDate });
}
