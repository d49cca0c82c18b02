import * as fc from "fast-check";
import { exportItems, removeExports } from "../../src/features/export/lib/exportOperations";
import { listExportedScopes } from "../../src/features/export/lib/exportRecords";
import { listSaintItems } from "../../src/features/saints/lib/saintDays";
import { getYearRange } from "../../src/shared/lib/dateRanges";
import { findExportedItemKey } from "../../src/shared/lib/exportMarker";
import { ServiceError } from "../../src/shared/lib/serviceError";
import { buildCalendar, createFakeCalendarStore } from "../fakes/fakeCalendarStore";
import { buildAllDayEvent } from "../fakes/fakeEvents";
import { createFakeStorage } from "../fakes/fakeStorage";
import { PROPERTY_OPTIONS } from "../support/propertyOptions";

const SCOPE = { category: "saint", id: "2027", label: "2027" };
const ITEMS = listSaintItems({ startDate: "2027-05-01", endDate: "2027-05-06" });

function createDevice() {
  return { calendarStore: createFakeCalendarStore(), storage: createFakeStorage() };
}

/** Returns the options of a run that the user stops after `stopCount` items. */
function createRunOptions(stopCount = Infinity) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (count) => count >= stopCount && controller.abort(),
  };
}

function runExport(device, { items = ITEMS, stopCount } = {}) {
  const clock = { now: () => new Date("2027-01-10T12:00") };
  return exportItems({
    ...device,
    clock,
    scope: SCOPE,
    items,
    calendarId: "personal",
    alarmOffsetMinutes: null,
    ...createRunOptions(stopCount),
  });
}

function runRemoval(device, { stopCount } = {}) {
  return removeExports({
    ...device,
    exportedScopes: [{ scope: SCOPE, recordCount: ITEMS.length }],
    ...createRunOptions(stopCount),
  });
}

function replaceEvent({ calendarStore }, eventId, changes) {
  calendarStore.events.set(eventId, { ...calendarStore.events.get(eventId), ...changes });
}

async function createExportedDevice() {
  const device = createDevice();
  await runExport(device);
  return device;
}

test("an exported event is all-day and carries its marker", async () => {
  const { calendarStore } = await createExportedDevice();
  expect(calendarStore.events.get("4")).toMatchObject({
    title: "Saint Sylvain",
    allDay: true,
    notes: "Ajouté par Almacoq\n[almacoq:saint:2027-05-04]",
  });
});

test("finds a marker that a server rewrote as HTML", () => {
  expect(findExportedItemKey("Ajouté par Almacoq<br>\r\n[almacoq:saint:2027-05-04]")).toBe(
    "saint:2027-05-04",
  );
});

test("an event deleted on the device is exported again", async () => {
  const device = await createExportedDevice();
  device.calendarStore.events.delete("2");
  expect((await runExport(device)).counts).toMatchObject({ added: 1, skipped: 4 });
});

test("an event that the user moved is not exported again", async () => {
  const device = await createExportedDevice();
  replaceEvent(device, "2", { startDate: "2029-01-01", endDate: "2029-01-02" });
  expect((await runExport(device)).counts).toMatchObject({ added: 0, skipped: 5 });
});

test("after a reinstall, an export restores the records from the markers", async () => {
  const device = { ...(await createExportedDevice()), storage: createFakeStorage() };
  expect((await runExport(device)).counts).toMatchObject({ added: 0, skipped: 5 });
  expect(await listExportedScopes(device.storage)).toEqual([{ scope: SCOPE, recordCount: 5 }]);
});

test("corrupt records are copied aside before they are rebuilt", async () => {
  const device = { ...createDevice(), storage: createFakeStorage({ "exports:saint:2027": "{" }) };
  await runExport(device);
  expect(device.storage.entries.get("exports.corrupt:saint:2027")).toBe("{");
});

test("an export stops at the first record that cannot be saved", async () => {
  const device = createDevice();
  device.storage.faults.setItem = "unavailable";
  expect((await runExport(device)).counts.failed).toBe(5);
  expect(device.calendarStore.events.size).toBe(1);
});

test("removal leaves the user's event that took a recorded id", async () => {
  const device = await createExportedDevice();
  replaceEvent(device, "2", { title: "Dentiste", notes: "" });
  await runRemoval(device);
  expect([...device.calendarStore.events.values()].map(({ title }) => title)).toEqual(["Dentiste"]);
});

test("removal finds an event whose id a synchronization replaced", async () => {
  const device = await createExportedDevice();
  const { events } = device.calendarStore;
  events.set("synced", { ...events.get("2"), id: "synced" });
  events.delete("2");
  await runRemoval(device);
  expect(events.size).toBe(0);
});

test("removal keeps the records of events that could not be deleted", async () => {
  const device = await createExportedDevice();
  device.calendarStore.faults.deleteEvent = "unavailable";
  await runRemoval(device);
  expect(await listExportedScopes(device.storage)).toEqual([{ scope: SCOPE, recordCount: 5 }]);
});

test.each([{ isRecurring: true }, { allDay: false }])(
  "removal keeps an event that the user changed with %j",
  async (changes) => {
    const device = await createExportedDevice();
    replaceEvent(device, "2", changes);
    await runRemoval(device);
    expect([...device.calendarStore.events.keys()]).toEqual(["2"]);
  },
);

test("removal keeps the user's copy of a deleted event on another date", async () => {
  const device = await createExportedDevice();
  const { events } = device.calendarStore;
  events.set("copy", {
    ...events.get("2"),
    id: "copy",
    startDate: "2027-05-04",
    endDate: "2027-05-05",
  });
  events.delete("2");
  await runRemoval(device);
  expect([...events.keys()]).toEqual(["copy"]);
});

test("a marked event in a read-only calendar does not count as exported", async () => {
  const device = { ...(await createExportedDevice()), storage: createFakeStorage() };
  device.calendarStore.calendars.push(
    buildCalendar({ id: "shared", title: "Partagé", isWritable: false }),
  );
  replaceEvent(device, "2", { calendarId: "shared" });
  expect((await runExport(device)).counts).toMatchObject({ added: 1, skipped: 4 });
});

test("a year of saints takes one calendar call per item, plus two listings", async () => {
  const device = createDevice();
  await runExport(device, { items: listSaintItems(getYearRange(2027)) });
  expect(device.calendarStore.calls).toHaveLength(367);
});

describe("any interleaving of operations and failures", () => {
  /** Returns `device` with its call number `callIndex` failing, before or after it takes effect. */
  function injectFailure(device, { callIndex, takesEffect, code }) {
    let callCount = 0;
    const wrapOperation =
      (operation) =>
      async (...parameters) => {
        if (callCount++ !== callIndex) return operation(...parameters);
        if (takesEffect) await operation(...parameters);
        throw new ServiceError(code, `injected at callIndex ${callIndex}`);
      };
    const wrapService = (service) =>
      Object.fromEntries(
        Object.entries(service).map(([name, value]) => [
          name,
          typeof value === "function" ? wrapOperation(value) : value,
        ]),
      );
    return {
      calendarStore: wrapService(device.calendarStore),
      storage: wrapService(device.storage),
    };
  }

  const stepArbitrary = fc.record({
    type: fc.constantFrom("export", "export", "remove", "deleteOnDevice", "reuseId", "loseRecords"),
    stopCount: fc.integer({ min: 1, max: 8 }),
    eventIndex: fc.nat(4),
    failure: fc.record({
      callIndex: fc.nat(20),
      takesEffect: fc.boolean(),
      code: fc.constantFrom("unavailable", "permission_denied"),
    }),
  });

  async function applyStep(device, userEvents, step) {
    const { events } = device.calendarStore;
    const exportedId = [...events.keys()].filter((id) => !userEvents.has(id))[step.eventIndex];
    if (step.type === "export") await runExport(injectFailure(device, step.failure), step);
    if (step.type === "remove") await runRemoval(injectFailure(device, step.failure), step);
    if (step.type === "loseRecords") device.storage.entries.clear();
    if (step.type === "deleteOnDevice") events.delete(exportedId);
    if (step.type === "reuseId" && exportedId) {
      userEvents.set(exportedId, { ...events.get(exportedId), notes: "" });
      events.set(exportedId, userEvents.get(exportedId));
    }
  }

  test("ends with each item once, and never touches the user's events", async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 14, size: "max" }), async (steps) => {
        const device = createDevice();
        const { events } = device.calendarStore;
        const userEvents = new Map([
          [
            "own",
            buildAllDayEvent("Saint Sylvain", "2027-05-04", "2027-05-05", { id: "own", notes: "" }),
          ],
        ]);
        events.set("own", userEvents.get("own"));

        for (const step of steps) await applyStep(device, userEvents, step);
        await runExport(device);

        const itemKeys = [...events.values()]
          .map(({ notes }) => findExportedItemKey(notes))
          .filter(Boolean);
        expect(itemKeys.sort()).toEqual(ITEMS.map(({ key }) => key));
        await runRemoval(device);
        expect(events).toEqual(userEvents);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
