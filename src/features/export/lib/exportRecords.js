// A scope is what one export covers: { category, id, label }, such as zone B for 2026-2027.
// Its ExportRecords are stored under one key, which keeps each value far below Android's limit.
import { array, object, string } from "yup";
import { parseDocument, serializeDocument } from "../../../shared/lib/storedDocuments";

const KEY_PREFIX = "exports:";
const CORRUPT_KEY_PREFIX = "exports.corrupt:";

const categorySchema = string().oneOf(["feast", "school", "nameday", "saint"]).required();
const dateSchema = string()
  .matches(/^\d{4}-\d{2}-\d{2}$/)
  .required();
const documentSchema = object({
  scope: object({
    category: categorySchema,
    id: string().required(),
    label: string().required(),
  }).required(),
  records: array(
    object({
      id: string().required(),
      category: categorySchema,
      scope: string().required(),
      deviceEventId: string().required(),
      calendarId: string().required(),
      itemKey: string().required(),
      startDate: dateSchema,
      endDate: dateSchema,
      createdAt: string().required(),
    }).required(),
  ).required(),
});

export function getScopeKey(scope) {
  return `${KEY_PREFIX}${scope.category}:${scope.id}`;
}

/**
 * Resolves to the document under `key`, or null; rejects when storage cannot be read. Corrupt text
 * is copied to another key and counts as absent, because an export rebuilds records from markers.
 */
async function loadDocument(storage, key) {
  const text = await storage.getItem(key);
  if (text === null) return null;
  try {
    return parseDocument(text, documentSchema);
  } catch {
    await storage.setItem(key.replace(KEY_PREFIX, CORRUPT_KEY_PREFIX), text);
    return null;
  }
}

export async function loadExportRecords(storage, scope) {
  return (await loadDocument(storage, getScopeKey(scope)))?.records ?? [];
}

export function saveExportRecords(storage, scope, records) {
  const key = getScopeKey(scope);
  return records.length === 0
    ? storage.removeItem(key)
    : storage.setItem(key, serializeDocument({ scope, records }));
}

/** Resolves to `[{ scope, recordCount }]` for every scope that has records. */
export async function listExportedScopes(storage) {
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(KEY_PREFIX)).sort();
  const documents = await Promise.all(keys.map((key) => loadDocument(storage, key)));
  return documents
    .filter(Boolean)
    .map(({ scope, records }) => ({ scope, recordCount: records.length }));
}

export function createExportRecord({ scope, item, event, now }) {
  return {
    id: `${scope.category}:${item.key}`,
    category: scope.category,
    scope: scope.id,
    deviceEventId: event.id,
    calendarId: event.calendarId,
    itemKey: item.key,
    startDate: item.startDate,
    endDate: item.endDate,
    createdAt: now.toISOString(),
  };
}

export function countRecords(exportedScopes) {
  return exportedScopes.reduce((total, { recordCount }) => total + recordCount, 0);
}
