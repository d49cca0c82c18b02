// A CalendarItem is { key, kind, title, subtitle, startDate, endDate, sourceId }, plus the fields
// that its own feature's row needs.
import { groupBy } from "../../../shared/lib/collections";
import { findExportedItemKey } from "../../../shared/lib/exportMarker";
import { normalizeSearchText } from "../../../shared/lib/textNormalization";

const KIND_RANKS = { birthday: 0, nameDay: 1, feast: 2, schoolHoliday: 3, saint: 4, event: 5 };

/** Orders one day's items by kind; events come last, all-day ones first, then by time. */
function compareDayItems(left, right) {
  return (
    KIND_RANKS[left.kind] - KIND_RANKS[right.kind] || (left.startTime ?? 0) - (right.startTime ?? 0)
  );
}

/** Returns the list rows of one day's `items`. */
export function buildDayRows(items) {
  return [...items].sort(compareDayItems).map((item) => ({ key: item.key, type: item.kind, item }));
}

/** Sorting each day on its own keeps the cost nearly linear. */
export function sortItemsChronologically(items) {
  const itemsByDate = groupBy(items, (item) => item.startDate);
  return [...itemsByDate.keys()]
    .sort()
    .flatMap((date) => itemsByDate.get(date).sort(compareDayItems));
}

/** Returns `eventItems` without our own exports, and without read-only copies of `ownItems`. */
export function removeRepeatedEvents(eventItems, ownItems) {
  if (eventItems.length === 0) return eventItems;
  const ownItemsByDate = groupBy(ownItems, (item) => item.startDate);

  function isRepeated({ event, calendar, title, startDate }) {
    if (!event.allDay) return false;
    const sameDayItems = ownItemsByDate.get(startDate) ?? [];
    const itemKey = findExportedItemKey(event.notes);
    // Another zone's exported holidays repeat nothing, so they stay visible.
    if (itemKey?.startsWith("schoolHoliday:")) {
      return sameDayItems.some((item) => item.key === itemKey);
    }
    // The other keys contain their date; an export that the user has moved stays visible.
    if (itemKey !== null) return itemKey.includes(startDate);

    if (calendar.isWritable) return false;
    const paddedTitle = ` ${normalizeSearchText(title)} `;
    return sameDayItems.some(
      (item) =>
        item.kind !== "nameDay" && paddedTitle.includes(` ${normalizeSearchText(item.title)} `),
    );
  }

  return eventItems.filter((item) => !isRepeated(item));
}
