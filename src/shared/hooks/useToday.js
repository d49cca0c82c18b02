import { createContext, useContext } from "react";

export const TodayContext = createContext(null);

/** Returns today's civil date. It changes at midnight and on return to the foreground. */
export function useToday() {
  return useContext(TodayContext);
}
