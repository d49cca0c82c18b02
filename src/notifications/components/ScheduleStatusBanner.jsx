import BellRing from "lucide-react-native/icons/bell-ring";
import { AccessBanner } from "../../shared/components/AccessBanner";
import { Banner } from "../../shared/components/Banner";
import { useIsOverdue } from "../../shared/hooks/useIsOverdue";
import { formatDate } from "../../shared/lib/frenchDates";
import { usePermission } from "../../shared/queries/usePermission";
import { useScheduleStatusStore } from "../stores/scheduleStatusStore";
import { ScheduleFailureBanner } from "./ScheduleFailureBanner";

function describeSchedule(lastFireDate) {
  if (lastFireDate === null) return "Aucun rappel n’est à programmer.";
  return `Rappels programmés jusqu’au ${formatDate(lastFireDate, { withYear: true })}. Chaque ouverture d’Almacoq programme les suivants.`;
}

/** Says until when reminders are scheduled, or why they are not. */
export function ScheduleStatusBanner({ className }) {
  const permission = usePermission("notifier");
  const { status, lastFireDate } = useScheduleStatusStore();
  const isOverdue = useIsOverdue(status === "pending");

  if (!permission.isGranted) {
    return (
      <AccessBanner
        access={{ status: permission.status, permission, retry: permission.retry }}
        permissionMessage="Autorisez les notifications pour recevoir vos rappels."
        failureMessage="Les notifications du téléphone ne répondent pas."
        className={className}
      />
    );
  }
  if (status === "failed") return <ScheduleFailureBanner className={className} />;
  if (status === "scheduled") {
    return (
      <Banner
        icon={BellRing}
        tone="schoolHoliday"
        message={describeSchedule(lastFireDate)}
        className={className}
      />
    );
  }
  if (!isOverdue) {
    return <Banner icon={BellRing} message="Programmation des rappels…" className={className} />;
  }
  return (
    <Banner
      message="La mise à jour des rappels est en attente. Ceux qui sont déjà programmés sont conservés."
      className={className}
    />
  );
}
