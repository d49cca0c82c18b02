import { findFeast } from "../../features/feasts/lib/feastCatalog";

/** Opens what a tapped notification is about: a person, a feast or a day. */
export function openNotificationTarget(navigation, target) {
  if (target?.kind === "birthday") {
    navigation.navigate("BirthdayDetail", { reference: target.id });
  } else if (target?.kind === "feast" && findFeast(target.id)) {
    navigation.navigate("FeastDetail", { feastId: target.id, date: target.date });
  } else if (target?.date) {
    navigation.navigate("Tabs", { screen: "Month", params: { date: target.date } }, { pop: true });
  }
}
