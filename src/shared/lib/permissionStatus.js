// A service reports its permission as one of:
// - "granted"
// - "limited": granted for a subset of the contacts (iOS 18)
// - "requestable": not granted, and the system can still show its prompt
// - "blocked": not granted, and only the system settings can change that

export function isPermissionGranted(status) {
  return status === "granted" || status === "limited";
}

/** Converts the PermissionResponse of an Expo module into a permission status. */
export function toPermissionStatus({ status, canAskAgain, accessPrivileges }) {
  if (status === "granted") return accessPrivileges === "limited" ? "limited" : "granted";
  return canAskAgain ? "requestable" : "blocked";
}
