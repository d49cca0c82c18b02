/** Returns a Map from each `getKey(item)` to its items, in their original order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Orders strings by code unit. `localeCompare` can stall a sort for seconds on Android. */
export function compareStrings(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns a copy of `values` that contains `value` exactly when `isMember` is true. */
export function setMembership(values, value, isMember) {
  const otherValues = values.filter((otherValue) => otherValue !== value);
  return isMember ? [...otherValues, value] : otherValues;
}
