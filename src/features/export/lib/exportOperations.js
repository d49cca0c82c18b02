// Both operations take the services `calendarStore` and `storage`, an AbortSignal and a progress
// callback. They never reject: they resolve to a summary, { total, counts, isStopped, error },
// whose `counts` are by outcome. Running one again is always safe.
import { formatExportNotes } from "../../../shared/lib/exportMarker";
import { PERMISSION_DENIED } from "../../../shared/lib/serviceError";
import { createExportedEventFinder } from "./exportedEvents";
import {
  countRecords,
  createExportRecord,
  loadExportRecords,
  saveExportRecords,
} from "./exportRecords";

class RecordSaveError extends Error {}

function createSummary(total) {
  return {
    total,
    counts: { added: 0, skipped: 0, removed: 0, failed: 0 },
    isStopped: false,
    error: null,
  };
}

function countProcessed({ counts }) {
  return counts.added + counts.skipped + counts.removed + counts.failed;
}

function failRemaining(summary, error) {
  summary.counts.failed += summary.total - countProcessed(summary);
  summary.error = error;
  return summary;
}

async function saveRecords(storage, scope, recordsByItemKey) {
  try {
    await saveExportRecords(storage, scope, [...recordsByItemKey.values()]);
  } catch (error) {
    throw new RecordSaveError(`Saving the records of scope ${scope.id} failed: ${error.message}`);
  }
}

/** Applies `processEntry` to each of `entries` in turn; it resolves to the outcome to count. */
async function processEntries({ entries, processEntry, summary, signal, onProgress }) {
  for (const entry of entries) {
    if (signal.aborted) {
      summary.isStopped = true;
      return;
    }
    try {
      summary.counts[await processEntry(entry)] += 1;
    } catch (error) {
      // These two would fail every later entry, or leave events that no record can remove.
      if (error instanceof RecordSaveError || error.code === PERMISSION_DENIED) throw error;
      summary.counts.failed += 1;
      summary.error = error;
    }
    onProgress(countProcessed(summary));
  }
}

/**
 * Adds each of `items` (CalendarItems, at least one) to `calendarId`, unless its event still
 * exists.
 */
export async function exportItems({
  calendarStore,
  storage,
  clock,
  scope,
  items,
  calendarId,
  alarmOffsetMinutes,
  signal,
  onProgress,
}) {
  const summary = createSummary(items.length);

  function createEvent({ key, title, description, startDate, endDate }) {
    const notes = formatExportNotes(key, description);
    return calendarStore.createEvent({
      calendarId,
      title,
      notes,
      allDay: true,
      startDate,
      endDate,
      alarmOffsetMinutes,
    });
  }

  try {
    const records = new Map(
      (await loadExportRecords(storage, scope)).map((record) => [record.itemKey, record]),
    );
    const findExportedEvent = await createExportedEventFinder(calendarStore, items);

    const exportItem = async (item) => {
      const record = records.get(item.key);
      const existingEvent = await findExportedEvent(item.key, record);
      if (existingEvent && existingEvent.id === record?.deviceEventId) return "skipped";

      const event = existingEvent ?? { id: await createEvent(item), calendarId };
      records.set(item.key, createExportRecord({ scope, item, event, now: clock.now() }));
      await saveRecords(storage, scope, records);
      return existingEvent ? "skipped" : "added";
    };
    await processEntries({ entries: items, processEntry: exportItem, summary, signal, onProgress });
    return summary;
  } catch (error) {
    return failRemaining(summary, error);
  }
}

/** A series, a timed event, or a copy on another date has become the user's own. */
function isRemovable(event, record) {
  return (
    !event.isRecurring &&
    event.allDay &&
    (event.id === record.deviceEventId || event.startDate === record.startDate)
  );
}

/**
 * Deletes the events of `exportedScopes` (from listExportedScopes) whose record and marker both
 * match.
 */
export async function removeExports({
  calendarStore,
  storage,
  exportedScopes,
  signal,
  onProgress,
}) {
  const summary = createSummary(countRecords(exportedScopes));

  async function removeScope(scope) {
    const entries = await loadExportRecords(storage, scope);
    if (entries.length === 0) return;
    const records = new Map(entries.map((record) => [record.itemKey, record]));
    const findExportedEvent = await createExportedEventFinder(calendarStore, entries);

    async function removeRecord(record) {
      const event = await findExportedEvent(record.itemKey, record);
      const isKept = event !== null && !isRemovable(event, record);
      if (event && !isKept) await calendarStore.deleteEvent(event.id);
      records.delete(record.itemKey);
      await saveRecords(storage, scope, records);
      return isKept ? "skipped" : "removed";
    }
    await processEntries({ entries, processEntry: removeRecord, summary, signal, onProgress });
  }

  try {
    for (const { scope } of exportedScopes) await removeScope(scope);
    return summary;
  } catch (error) {
    return failRemaining(summary, error);
  }
}
