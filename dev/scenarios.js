import { getLocalDate } from "../src/shared/lib/civilDate";
import { UNAVAILABLE } from "../src/shared/lib/serviceError";
import { ZONES } from "../src/shared/lib/zones";
import { createFakeServices } from "../test/fakes/fakeServices";
import { generateContacts, generateEvents } from "./sampleData/generatedData";
import { createSampleContacts } from "./sampleData/sampleContacts";
import { createSampleCalendars, createSampleEvents } from "./sampleData/sampleEvents";

const LARGE_SEED = 2027;

// `status` is that of the three permissions. A scenario without contacts or events uses the
// samples.
const SCENARIOS = {
  fresh: () => ({ status: "requestable", isOnboarded: false }),
  onboarded: () => ({}),
  empty: () => ({ contacts: [], events: [] }),
  skipped: () => ({ status: "requestable" }),
  denied: () => ({ status: "blocked" }),
  limited: (today) => ({
    contactStatus: "limited",
    contacts: createSampleContacts(today).slice(0, 6),
  }),
  offline: () => ({ isOnline: false }),
  unavailable: () => ({ fault: UNAVAILABLE }),
  slow: () => ({ fault: "hang" }),
  corrupt: () => ({ storedEntries: { reminders: "{" } }),
  large: (today) => ({
    contacts: generateContacts(5000, LARGE_SEED),
    events: generateEvents(20_000, LARGE_SEED, today),
  }),
};

function assertOneOf(parameterName, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw new Error(
      `${parameterName} must be one of ${allowedValues.join(", ")}, received ${value}`,
    );
  }
}

/** Returns a clock that starts at the ISO date and time `nowText`, or follows the real one. */
function createClock(nowText) {
  const offset = nowText
    ? new Date(nowText.length === 10 ? `${nowText}T09:41` : nowText) - Date.now()
    : 0;
  if (Number.isNaN(offset)) {
    throw new Error(`now must be an ISO date and time, received ${nowText}`);
  }
  return { now: () => new Date(Date.now() + offset) };
}

/** Returns the fakes for the URL parameters `now`, `zone` and `scenario`. */
export function createPreviewServices(parameters) {
  const zone = parameters.get("zone")?.toLowerCase() ?? "b";
  const scenarioName =
    parameters.get("scenario") ?? (parameters.has("zone") ? "onboarded" : "fresh");
  assertOneOf(
    "zone",
    zone,
    ZONES.map(({ id }) => id),
  );
  assertOneOf("scenario", scenarioName, Object.keys(SCENARIOS));

  const clock = createClock(parameters.get("now"));
  const today = getLocalDate(clock.now());
  const {
    status = "granted",
    contactStatus = status,
    isOnboarded = true,
    contacts,
    events,
    fault,
    ...options
  } = SCENARIOS[scenarioName](today);

  const services = createFakeServices({
    ...options,
    clock,
    preferences: isOnboarded ? { zone } : null,
    calendar: {
      status,
      calendars: createSampleCalendars(),
      events: events ?? createSampleEvents(today),
    },
    addressBook: { status: contactStatus, contacts: contacts ?? createSampleContacts(today) },
    notifications: { status },
  });
  if (fault) {
    Object.assign(services.calendarStore.faults, { listCalendars: fault, listEvents: fault });
    Object.assign(services.contactStore.faults, { listContacts: fault });
    Object.assign(services.notifier.faults, { schedule: fault });
    Object.assign(services.linking.faults, { openUrl: UNAVAILABLE });
  }
  return services;
}
