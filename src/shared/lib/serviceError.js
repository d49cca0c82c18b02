export const PERMISSION_DENIED = "permission_denied";
export const UNAVAILABLE = "unavailable";

/** The rejection of every service call. `code` is PERMISSION_DENIED or UNAVAILABLE. */
export class ServiceError extends Error {
  constructor(code, message, cause) {
    super(message);
    this.name = "ServiceError";
    this.code = code;
    this.cause = cause;
  }
}

/** Runs `operation` and converts any failure of a native module into a ServiceError. */
export async function callDevice(operationName, operation) {
  try {
    return await operation();
  } catch (error) {
    if (error instanceof ServiceError) throw error;
    const code = /PERMISSION/.test(error?.code) ? PERMISSION_DENIED : UNAVAILABLE;
    throw new ServiceError(code, `${operationName} failed: ${error?.message}`, error);
  }
}
