import { assertPermissionGranted } from "../../src/shared/lib/permissionStatus";
import { ServiceError } from "../../src/shared/lib/serviceError";

/**
 * Returns asynchronous versions of `operations`, plus:
 * - `faults`: maps an operation name (or "*") to an error code to reject with, or to "hang"
 * - `calls`: the names of the operations called so far
 */
export function createFakeOperations(operations) {
  const faults = {};
  const calls = [];
  const entries = Object.entries(operations).map(([name, operation]) => [
    name,
    async (...parameters) => {
      calls.push(name);
      const fault = faults[name] ?? faults["*"];
      if (fault === "hang") return new Promise(() => undefined);
      if (fault) throw new ServiceError(fault, `${name} failed with the injected code ${fault}`);
      return operation(...parameters);
    },
  ]);
  return { ...Object.fromEntries(entries), faults, calls };
}

/** A system permission. `promptAnswer` is the status that the user's answer to the prompt gives. */
export function createFakePermission(status) {
  const permission = { status, promptAnswer: "granted" };
  return {
    permission,
    permissionOperations: {
      getPermission: () => permission.status,
      requestPermission() {
        if (permission.status === "requestable") permission.status = permission.promptAnswer;
        return permission.status;
      },
    },
    requirePermission:
      (operation) =>
      (...parameters) => {
        assertPermissionGranted(permission.status);
        return operation(...parameters);
      },
  };
}
