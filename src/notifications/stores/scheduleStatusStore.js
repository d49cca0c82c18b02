import { create } from "zustand";

/**
 * The outcome of the latest rescheduling. `status` is "pending", "scheduled" or "failed".
 * Incrementing `requestCount` asks for another run.
 */
export const useScheduleStatusStore = create(() => ({
  status: "pending",
  lastFireDate: null,
  requestCount: 0,
}));

export function requestRescheduling() {
  useScheduleStatusStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}
