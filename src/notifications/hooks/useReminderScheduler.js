import pLimit from "p-limit";
import { useEffect, useState } from "react";
import { useForegroundEffect } from "../../shared/hooks/useForegroundEffect";
import { useServices } from "../../shared/hooks/useServices";
import { withTimeout } from "../../shared/lib/timeouts";
import { usePermission } from "../../shared/queries/usePermission";
import { usePreferencesStore } from "../../shared/stores/preferencesStore";
import { synchronizeReminders } from "../lib/reminderSynchronization";
import { requestRescheduling, useScheduleStatusStore } from "../stores/scheduleStatusStore";

// Keeps planning off the first paint, and merges a burst of changes into one run.
const DEBOUNCE_MS = 300;
const RUN_TIMEOUT_MS = 60_000;

/**
 * Reschedules on launch, on foreground and whenever `createSources` changes, one run at a time.
 * While `createSources` is null, the queue stays as it is.
 */
export function useReminderScheduler(createSources) {
  const { notifier, clock } = useServices();
  const { isGranted } = usePermission("notifier");
  const time = usePreferencesStore((state) => state.reminderTime);
  const requestCount = useScheduleStatusStore((state) => state.requestCount);
  const [enqueue] = useState(() => pLimit(1));

  useForegroundEffect(requestRescheduling);

  useEffect(() => {
    useScheduleStatusStore.setState({ status: "pending" });
    if (!isGranted || !createSources) return undefined;
    let isSuperseded = false;

    async function rescheduleReminders() {
      if (isSuperseded) return;
      try {
        const synchronization = synchronizeReminders({
          notifier,
          clock,
          sources: createSources(),
          time,
        });
        const lastFireDate = await withTimeout(
          synchronization,
          RUN_TIMEOUT_MS,
          "synchronizeReminders",
        );
        useScheduleStatusStore.setState({ status: "scheduled", lastFireDate });
      } catch (error) {
        useScheduleStatusStore.setState({ status: "failed", error });
      }
    }

    const timer = setTimeout(() => enqueue(rescheduleReminders), DEBOUNCE_MS);
    return () => {
      isSuperseded = true;
      clearTimeout(timer);
    };
  }, [clock, createSources, enqueue, isGranted, notifier, requestCount, time]);
}
