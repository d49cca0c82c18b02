import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { flushUpdates, mountApp } from "./renderApp";

const CONTROL_ROLES = /^(button|tab|radio|checkbox|switch|link)$/;

function toPrefixPattern(name) {
  return new RegExp(`^${name.replace(/[?()+.]/g, "\\$&").replace(/\s/g, "\\s")}`);
}

/** Returns the controls whose name starts with `name`. */
export function queryControls(name) {
  return screen.queryAllByRole(CONTROL_ROLES, { name: toPrefixPattern(name) });
}

/** The last match is the one on top: a dialog's, then a sheet's, then the screen's. */
export function getControl(name) {
  const controls = queryControls(name);
  if (controls.length === 0) throw new Error(`No control has a name that starts with "${name}"`);
  return controls[controls.length - 1];
}

export async function press(...names) {
  for (const name of names) {
    fireEvent.press(getControl(name));
    await flushUpdates();
  }
}

export async function openTab(name) {
  fireEvent.press(screen.getByRole("tab", { name }));
  await flushUpdates();
}

/** Opens the Plus tab, then presses each of `names`. */
export async function openFromMore(...names) {
  await openTab("Plus");
  await press(...names);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** `text` is "HH:mm" or "DD/MM/YYYY". */
export async function pickDateTime(controlName, text) {
  await press(controlName);
  await typeText(text.includes(":") ? "HH:MM" : "JJ/MM/AAAA", text);
  await press("Valider");
}

export function fireMonthSwipe(translationX) {
  act(() =>
    fireGestureHandler(getByGestureTestId("month-swipe"), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

export async function swipeMonth(translationX) {
  fireMonthSwipe(translationX);
  await flushUpdates();
}

/** Closes the app and launches it again on the same device. */
export async function relaunchApp(services) {
  screen.unmount();
  mountApp(services);
  await flushUpdates();
}

/**
 * Returns the visible texts that match `pattern`, in display order until a list recycles its rows.
 */
export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => [element.props.children].flat().join(""));
}
