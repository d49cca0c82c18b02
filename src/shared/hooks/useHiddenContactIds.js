import { createContext, useContext } from "react";

export const HiddenContactIdsContext = createContext([]);

/** Returns the contact ids of the people whom the user has hidden. */
export function useHiddenContactIds() {
  return useContext(HiddenContactIdsContext);
}
