// These tests count work; durations are in the benchmark.
import { DayCell } from "../../src/features/calendar/components/DayCell";
import * as reminderSwitch from "../../src/notifications/hooks/useReminderSwitch";
import { buildContact } from "../fakes/fakeContactStore";
import { buildAllDayEvent } from "../fakes/fakeEvents";
import { renderApp } from "../support/renderApp";
import { openTab, press, typeText } from "../support/userActions";

const SEARCH_LABEL = "Fête, prénom, événement…";
const EVENTS = Array.from({ length: 50 }, (_, index) =>
  buildAllDayEvent(`Réunion ${index}`, "2027-05-06", "2027-05-07"),
);

// Every text that is normalized passes through String.prototype.toLowerCase.
function spyOnNormalization() {
  const spy = jest.spyOn(String.prototype, "toLowerCase");
  return () => spy.mock.contexts.map(String).filter((text) => /^ré/i.test(text));
}

afterEach(() => String.prototype.toLowerCase.mockRestore?.());

test("selecting a day renders the two cells that change", async () => {
  const renderSpy = jest.spyOn(DayCell, "type");
  await renderApp();
  await openTab("Mois");
  renderSpy.mockClear();
  await press("mardi 11 mai");
  expect(renderSpy.mock.calls.map(([{ day }]) => day.date)).toEqual(["2027-05-06", "2027-05-11"]);
});

test("a bell renders its own row only", async () => {
  await renderApp({
    contacts: ["05-06", "06-10", "06-11", "06-12"].map((monthDay) =>
      buildContact(`Proche ${monthDay}`, `--${monthDay}`),
    ),
  });
  await openTab("Anniversaires");
  await press("Rappel pour Proche 06-10");
  const renderSpy = jest.spyOn(reminderSwitch, "useReminderSwitch");
  await press("Rappel pour Proche 06-11");
  expect(renderSpy).toHaveBeenCalledTimes(1);
});

test("Today builds no search index", async () => {
  const listNormalizedTexts = spyOnNormalization();
  await renderApp({ events: EVENTS });
  expect(listNormalizedTexts()).toEqual([]);
});

test("a keystroke normalizes the query only", async () => {
  await renderApp({ events: EVENTS });
  await openTab("Agenda");
  await typeText(SEARCH_LABEL, "ré");
  const listNormalizedTexts = spyOnNormalization();
  await typeText(SEARCH_LABEL, "réu");
  expect(listNormalizedTexts()).toEqual(["réu"]);
});
