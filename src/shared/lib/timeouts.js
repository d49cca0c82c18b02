import { ServiceError, UNAVAILABLE } from "./serviceError";

/** Settles as `promise` does, or rejects as unavailable after `timeoutMs`. */
export function withTimeout(promise, timeoutMs, operationName) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new ServiceError(UNAVAILABLE, `${operationName} exceeded ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
