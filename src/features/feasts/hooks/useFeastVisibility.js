import { showDialog } from "../../../shared/stores/dialogStore";
import { isFeastHidden, isHiddenByTradition } from "../lib/feastCatalog";
import { setFeastHidden, setTraditionHidden, useFeastFilter } from "./useFeastFilter";

/**
 * Returns whether `feast` is shown, and a setter that asks first when its whole tradition is
 * hidden.
 */
export function useFeastVisibility(feast) {
  const filter = useFeastFilter();

  function showTradition() {
    setFeastHidden(feast.id, false);
    setTraditionHidden(feast.tradition, false);
  }

  function setIsVisible(isVisible) {
    if (!isVisible || !isHiddenByTradition(feast, filter)) {
      setFeastHidden(feast.id, !isVisible);
      return;
    }
    showDialog({
      title: "Tradition masquée",
      message: "Cette fête est masquée avec toutes celles de sa tradition.",
      actions: [{ label: "Afficher la tradition", onPress: showTradition }],
    });
  }

  return { isVisible: !isFeastHidden(feast, filter), setIsVisible };
}
