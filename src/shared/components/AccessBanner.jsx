import Lock from "lucide-react-native/icons/lock";
import { useIsOverdue } from "../hooks/useIsOverdue";
import { Banner } from "./Banner";
import { ErrorBanner } from "./ErrorBanner";

/**
 * Explains why a protected query has no fresh data, and offers the remedy. `access` has the
 * `status`, `permission` and `retry` of useProtectedQuery. Renders nothing when all is well.
 */
export function AccessBanner({ access, permissionMessage, failureMessage, className }) {
  const { status, permission, retry } = access;
  const isOverdue = useIsOverdue(status === "loading");

  if (status === "unavailable" || isOverdue) {
    return <ErrorBanner message={failureMessage} onRetry={retry} className={className} />;
  }
  if (status !== "requestable" && status !== "blocked") return null;

  const action =
    status === "requestable"
      ? { actionLabel: "Autoriser", onAction: permission.request }
      : { actionLabel: "Ouvrir les réglages", onAction: permission.openSettings };
  return <Banner icon={Lock} message={permissionMessage} className={className} {...action} />;
}
