import { ErrorBanner } from "../../shared/components/ErrorBanner";
import { requestRescheduling, useScheduleStatusStore } from "../stores/scheduleStatusStore";

export function ScheduleFailureBanner({ className }) {
  const hasFailed = useScheduleStatusStore((state) => state.status === "failed");
  if (!hasFailed) return null;
  return (
    <ErrorBanner
      message="Certains rappels n’ont pas pu être programmés."
      onRetry={requestRescheduling}
      className={className}
    />
  );
}
