/**
 * Returns the events of consecutive queries, `[{ startDate, events }]`, once each: an event that
 * started before a page's `startDate` is also in the previous page.
 */
export function mergeEventPages(pages) {
  return pages.flatMap(({ startDate, events }, index) =>
    index === 0 ? events : events.filter((event) => event.startDate >= startDate),
  );
}
