import { act, render } from "@testing-library/react-native";
import { AppState } from "react-native";
import { App } from "../../src/app/App";
import { hideDialog } from "../../src/shared/stores/dialogStore";
import { hideToast } from "../../src/shared/stores/toastStore";
import { createFakeServices } from "../fakes/fakeServices";

// Effects flush at the end of each act(), so a chain of query, effect and timer needs several.
const FLUSH_STEPS_MS = [0, 0, 20, 20, 350, 350];

const appStateListeners = new Set();

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Lets pending device calls, animations and the reminder scheduler finish. */
export async function flushUpdates() {
  for (const milliseconds of FLUSH_STEPS_MS) await advanceTime(milliseconds);
}

/** Mounts the app on `services` without waiting for it. */
export function mountApp(services) {
  hideDialog();
  hideToast();
  AppState.addEventListener = (_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  return render(<App services={services} />);
}

/**
 * Launches the app at the local time `now`, onboarded in zone B unless `preferences` says
 * otherwise, and resolves to its fake services. `faults` maps a service name to its initial faults.
 */
export async function renderApp({
  now = "2027-05-06T08:00",
  preferences = {},
  contacts,
  events,
  faults = {},
  ...options
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const services = createFakeServices({
    ...options,
    preferences: preferences && { zone: "b", ...preferences },
    addressBook: { contacts, ...options.addressBook },
    calendar: { events, ...options.calendar },
  });
  for (const [serviceName, serviceFaults] of Object.entries(faults)) {
    Object.assign(services[serviceName].faults, serviceFaults);
  }
  mountApp(services);
  await flushUpdates();
  return services;
}

export async function returnToForeground() {
  act(() => [...appStateListeners].forEach((listener) => listener("active")));
  await flushUpdates();
}
