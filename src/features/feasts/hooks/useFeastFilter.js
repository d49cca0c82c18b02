import { useShallow } from "zustand/react/shallow";
import { setMembership } from "../../../shared/lib/collections";
import { updatePreferences, usePreferencesStore } from "../../../shared/stores/preferencesStore";

/** Returns the preferences that decide which feasts are visible. */
export function useFeastFilter() {
  return usePreferencesStore(
    useShallow(({ zone, hiddenFeastIds, hiddenTraditions }) => ({
      zone,
      hiddenFeastIds,
      hiddenTraditions,
    })),
  );
}

export function setFeastHidden(feastId, isHidden) {
  updatePreferences(({ hiddenFeastIds }) => ({
    hiddenFeastIds: setMembership(hiddenFeastIds, feastId, isHidden),
  }));
}

export function setTraditionHidden(tradition, isHidden) {
  updatePreferences(({ hiddenTraditions }) => ({
    hiddenTraditions: setMembership(hiddenTraditions, tradition, isHidden),
  }));
}
