export const queryKeys = {
  permission: (serviceName) => ["permission", serviceName],
  contacts: ["contacts"],
  contactList: ["contacts", "list"],
  contactPhoto: (contactId) => ["contacts", "photo", contactId],
  calendars: ["calendars"],
  // Prefix of every event query.
  events: ["events"],
  eventsInRange: ({ startDate, endDate }) => ["events", startDate, endDate],
  event: ({ id, startDate, startTime }) => ["events", "byId", id, startTime ?? startDate],
  exportedScopes: ["exportedScopes"],
  isOnline: (attemptIndex) => ["isOnline", attemptIndex],
};
