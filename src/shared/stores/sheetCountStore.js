import { create } from "zustand";

export const useSheetCountStore = create(() => ({ openCount: 0 }));

/** Counts one open sheet, and returns the function that stops counting it. */
export function registerOpenSheet() {
  const addToCount = (delta) =>
    useSheetCountStore.setState(({ openCount }) => ({ openCount: openCount + delta }));
  addToCount(1);
  return () => addToCount(-1);
}
