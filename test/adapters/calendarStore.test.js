import { Platform } from "react-native";
import { createCalendarStore } from "../../src/app/services/calendarStore";
import { getDayRange, getMonthRange } from "../../src/shared/lib/dateRanges";
import { device, insertEvent, resetDevice } from "../support/mockExpoCalendar";

jest.mock("expo-calendar", () => require("../support/mockExpoCalendar").rootApi);
jest.mock("expo-calendar/legacy", () => require("../support/mockExpoCalendar").legacyApi);

jest.mock("expo-linking", () => ({
  openURL: async (url) => require("../support/mockExpoCalendar").device.openedEvents.push(url),
}));

const NATIONAL_DAY = {
  calendarId: "1",
  title: "Fête nationale",
  allDay: true,
  startDate: "2027-07-14",
  endDate: "2027-07-15",
};
const DENTIST = {
  title: "Dentiste",
  startDate: "2027-05-11T10:00",
  endDate: "2027-05-11T10:30",
  notes: "Carte Vitale",
  alarms: [{ relativeOffset: -15 }],
};
let store;

beforeEach(() => {
  resetDevice();
  store = createCalendarStore();
});

test("writes an all-day event in the platform's convention", async () => {
  await store.createEvent(NATIONAL_DAY);
  const { startDate, endDate, timeZone } = device.events[0];
  expect({ startDate, endDate, timeZone }).toEqual(
    Platform.select({
      android: {
        startDate: "2027-07-14T00:00:00.000Z",
        endDate: "2027-07-15T00:00:00.000Z",
        timeZone: "UTC",
      },
      ios: {
        startDate: new Date("2027-07-14T00:00").toISOString(),
        endDate: new Date("2027-07-14T23:59:59").toISOString(),
      },
    }),
  );
});

test("reads an all-day event on its own day only", async () => {
  await store.createEvent(NATIONAL_DAY);
  const eventLists = await Promise.all(
    ["2027-07-13", "2027-07-14", "2027-07-15"].map((date) => store.listEvents(getDayRange(date))),
  );
  expect(eventLists).toMatchObject([[], [{ startDate: "2027-07-14", endDate: "2027-07-15" }], []]);
});

test("returns an event that crosses the edge of the range", async () => {
  await store.createEvent({ ...NATIONAL_DAY, startDate: "2027-07-28", endDate: "2027-08-05" });
  expect(await store.listEvents(getDayRange("2027-08-01"))).toMatchObject([
    { startDate: "2027-07-28", endDate: "2027-08-05" },
  ]);
});

test("an event that ends at midnight is not on the next day", async () => {
  insertEvent({ startDate: "2027-01-15T21:00", endDate: "2027-01-16T00:00" });
  expect(await store.listEvents(getDayRange("2027-01-16"))).toEqual([]);
});

test("a range of six years returns each event once", async () => {
  insertEvent({ title: "Long", startDate: "2026-12-01T10:00", endDate: "2029-01-01T10:00" });
  insertEvent({ title: "Lointain", startDate: "2032-06-01T10:00", endDate: "2032-06-01T11:00" });
  const events = await store.listEvents({ startDate: "2027-01-01", endDate: "2033-01-01" });
  expect(events.map(({ title }) => title)).toEqual(["Long", "Lointain"]);
});

test("never runs two calendar calls at once", async () => {
  await Promise.all(
    ["2027-01", "2027-02", "2027-03"].map((monthKey) => store.listEvents(getMonthRange(monthKey))),
  );
  expect(device.maxActiveCallCount).toBe(1);
});

test("an alarm uses the method that Android fires", async () => {
  await store.createEvent({ ...NATIONAL_DAY, alarmOffsetMinutes: -900 });
  expect(device.events[0].alarms).toEqual([{ relativeOffset: -900, method: "alert" }]);
});

test("an update sends the changed fields only", async () => {
  await store.updateEvent(insertEvent(DENTIST).id, { title: "Dentiste 2" });
  expect(device.updates).toEqual([{ title: "Dentiste 2" }]);
});

test("an emptied field is cleared with null", async () => {
  await store.updateEvent(insertEvent(DENTIST).id, { notes: "" });
  expect(device.updates).toEqual([{ notes: null }]);
});

test("switching to all-day resends the dates and the time zone", async () => {
  await store.updateEvent(insertEvent(DENTIST).id, { schedule: NATIONAL_DAY });
  expect(device.updates[0].timeZone).toBe(Platform.select({ android: "UTC", ios: null }));
  expect(await store.findEvent("1")).toMatchObject({
    allDay: true,
    startDate: "2027-07-14",
    endDate: "2027-07-15",
  });
});

test("switching to a timed event restores the device's time zone", async () => {
  const schedule = {
    allDay: false,
    startTime: Date.parse("2027-07-14T10:00"),
    endTime: Date.parse("2027-07-14T11:00"),
  };
  await store.updateEvent(await store.createEvent(NATIONAL_DAY), { schedule });
  expect(device.updates.at(-1).timeZone).toBe(process.env.TZ);
});

test("updating a deleted event resolves to false", async () => {
  expect(await store.updateEvent("404", { title: "Dentiste 2" })).toBe(false);
});

test("deletes an event", async () => {
  await store.deleteEvent(insertEvent(DENTIST).id);
  expect(device.events).toEqual([]);
});

test("deleting a missing event resolves", async () => {
  await expect(store.deleteEvent("404")).resolves.toBeUndefined();
});

test.each([{ recurrenceRule: { frequency: "weekly" } }, { originalId: "9" }, { isDetached: true }])(
  "refuses to delete an event with %j",
  async (fields) => {
    await expect(
      store.deleteEvent(insertEvent({ ...DENTIST, ...fields }).id),
    ).rejects.toMatchObject({ code: "unavailable" });
    expect(device.events).toHaveLength(1);
  },
);

test("opens the listed occurrence in the system calendar", async () => {
  insertEvent(DENTIST);
  await store.openEvent(await store.findEvent("1"));
  const start = new Date("2027-05-11T10:00");
  expect(device.openedEvents).toEqual([
    Platform.select({
      ios: { id: "1", instanceStartDate: start.toISOString() },
      android: `content://com.android.calendar/time/${start.getTime()}`,
    }),
  ]);
});

test("reads an event whose recurrence rule is empty", async () => {
  insertEvent({ ...DENTIST, recurrenceRule: "" });
  expect(await store.findEvent("1")).toMatchObject({ title: "Dentiste", isRecurring: false });
});

test("an unsynchronized calendar is writable on iOS only", async () => {
  device.calendars[0].isSynced = false;
  expect((await store.listCalendars())[0].isWritable).toBe(Platform.OS === "ios");
});

test.each([
  { type: "birthdays" },
  { ownerAccount: "addressbook#contacts@group.v.calendar.google.com" },
])("recognizes the birthday calendar %j", async (fields) => {
  Object.assign(device.calendars[0], fields);
  expect((await store.listCalendars())[0].isBirthdayCalendar).toBe(true);
});

test("a device without calendars lists none", async () => {
  device.calendars = [];
  expect(await store.listCalendars()).toEqual([]);
});

test("creates a local calendar that its owner can write to", async () => {
  await store.createLocalCalendar();
  expect(device.createdCalendars).toMatchObject([
    { accessLevel: "owner", source: { isLocalAccount: true, name: "Almacoq" } },
  ]);
});

test.each([
  [true, "requestable"],
  [false, "blocked"],
])("a denied permission with canAskAgain %s is %s", async (canAskAgain, expected) => {
  device.permission = { status: "denied", canAskAgain };
  expect(await store.getPermission()).toBe(expected);
});

test("rejects with permission_denied without the permission", async () => {
  device.permission = { status: "denied", canAskAgain: false };
  await expect(store.createEvent(NATIONAL_DAY)).rejects.toMatchObject({
    code: "permission_denied",
  });
});

test.each([
  ["ERR_MISSION_PERMISSIONS", "permission_denied"],
  ["E_MISSING_PERMISSIONS", "permission_denied"],
  [undefined, "unavailable"],
])("maps the native code %s to %s", async (nativeCode, code) => {
  device.listError = Object.assign(new Error("Native failure"), { code: nativeCode });
  await expect(store.listEvents(getMonthRange("2027-05"))).rejects.toMatchObject({ code });
});
