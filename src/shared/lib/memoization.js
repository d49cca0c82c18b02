/** Wraps `compute` so that it runs once per object argument, for as long as that object lives. */
export function memoizeByReference(compute) {
  const results = new WeakMap();
  return (input) => {
    if (!results.has(input)) results.set(input, compute(input));
    return results.get(input);
  };
}

/**
 * Wraps `compute` so that a call with the same arguments as the previous one returns its result.
 */
export function memoizeLastCall(compute) {
  let lastCall = null;
  return (...parameters) => {
    if (
      !lastCall ||
      parameters.some((parameter, index) => parameter !== lastCall.parameters[index])
    ) {
      lastCall = { parameters, result: compute(...parameters) };
    }
    return lastCall.result;
  };
}
