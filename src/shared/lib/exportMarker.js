// The marker in an exported event's notes proves that the event is ours. Its format is stored in
// users' calendars and must stay readable.
const SIGNATURE = "Ajouté par Almacoq";
const MARKER_PATTERN = /Ajouté par Almacoq(?:\s|<br\s*\/?>)+\[almacoq:([^\]\s]+)\]/;

/** Returns the notes of an exported event. `itemKey` contains no whitespace and no "]". */
export function formatExportNotes(itemKey, description) {
  const marker = `${SIGNATURE}\n[almacoq:${itemKey}]`;
  return description ? `${description}\n\n${marker}` : marker;
}

/** Returns the `itemKey` in `notes`, or null when Almacoq did not export the event. */
export function findExportedItemKey(notes) {
  return notes?.match(MARKER_PATTERN)?.[1] ?? null;
}
