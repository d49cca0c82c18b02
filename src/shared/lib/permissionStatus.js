// A service reports its permission as one of:
// - "granted"
// - "limited": granted for a subset of the contacts (iOS 18)
// - "requestable": not granted, and the system can still show its prompt
// - "blocked": not granted, and only the system settings can change that
import { PERMISSION_DENIED, ServiceError } from "./serviceError";

export function isPermissionGranted(status) {
  return status === "granted" || status === "limited";
}

export function assertPermissionGranted(status) {
  if (!isPermissionGranted(status)) {
    throw new ServiceError(
      PERMISSION_DENIED,
      `permission status must be granted, received ${status}`,
    );
  }
}

/** Converts the PermissionResponse of an Expo module into a permission status. */
export function toPermissionStatus({ status, canAskAgain, accessPrivileges }) {
  if (status === "granted") return accessPrivileges === "limited" ? "limited" : "granted";
  return canAskAgain ? "requestable" : "blocked";
}
