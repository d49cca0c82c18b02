import { screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { buildContact } from "../fakes/fakeContactStore";
import { buildAllDayEvent } from "../fakes/fakeEvents";
import { renderApp } from "../support/renderApp";
import { listTexts, openTab, press, typeText } from "../support/userActions";

const SEARCH_LABEL = "Fête, prénom, événement…";

async function openAgenda(options) {
  await renderApp(options);
  await openTab("Agenda");
}

test("lists every source in date order from today", async () => {
  await openAgenda({
    contacts: [buildContact("Zoé Colin", "--05-09"), buildContact("Gisèle Rey")],
    events: [
      buildAllDayEvent("Brocante", "2027-05-08", "2027-05-09"),
      buildAllDayEvent("Hier", "2027-05-05", "2027-05-06"),
    ],
  });
  expect(listTexts(/^(Hier|Ascension|Gisèle Rey|Pont de l’Ascension|Brocante|Zoé Colin)$/)).toEqual(
    ["Ascension", "Gisèle Rey", "Pont de l’Ascension", "Brocante", "Zoé Colin"],
  );
});

test("loads earlier days on request", async () => {
  await openAgenda({ events: [buildAllDayEvent("Brocante", "2027-03-23", "2027-03-24")] });
  await press("Voir les jours précédents");
  expect(screen.getByText("Brocante")).toBeOnTheScreen();
});

test("loads later days on request", async () => {
  await openAgenda({
    events: [
      buildAllDayEvent("Proche", "2027-05-08", "2027-05-09"),
      buildAllDayEvent("Lointain", "2029-07-20", "2029-07-21"),
    ],
  });
  await press("Événements", "Voir les jours suivants");
  expect(screen.getByText("Lointain")).toBeOnTheScreen();
});

test("a chip keeps one type", async () => {
  await openAgenda();
  await press("Vacances");
  expect(listTexts("Vacances d’été")).not.toEqual([]);
  expect(screen.queryByText("Victoire 1945")).toBeNull();
});

test("search ignores case and accents, up to two years ahead", async () => {
  await openAgenda({
    events: [buildAllDayEvent("Réunion de l’école", "2029-05-01", "2029-05-02")],
  });
  await typeText(SEARCH_LABEL, " REUNION  l'ecole");
  expect(screen.getByText("Réunion de l’école")).toBeOnTheScreen();
});

test("search finds a contact's birthday and name day", async () => {
  await openAgenda({ contacts: [buildContact("Zoé Lefèvre", "--09-09")] });
  await typeText(SEARCH_LABEL, "zoe lefevre");
  expect(new Set(listTexts(/^(Anniversaire|C’est sa fête)$/)).size).toBe(2);
});

test("search finds saints", async () => {
  await openAgenda();
  await typeText(SEARCH_LABEL, "ste genevieve");
  expect(listTexts("Sainte Geneviève")).toHaveLength(2);
});

test("past results follow a request", async () => {
  await openAgenda();
  await typeText(SEARCH_LABEL, "chandeleur");
  await press("Voir 1 résultat passé");
  expect(listTexts(/^Février/).sort()).toEqual(["Février 2027", "Février 2028", "Février 2029"]);
});

test("a search without a match says which period it covers", async () => {
  await openAgenda();
  await typeText(SEARCH_LABEL, "xyz");
  expect(screen.getByText("Aucun résultat")).toBeOnTheScreen();
  expect(screen.getByText("Mai 2026 à mai 2029")).toBeOnTheScreen();
});

test("the search field says when it reaches its limit", async () => {
  await openAgenda();
  await typeText(SEARCH_LABEL, "a".repeat(100));
  expect(screen.getByText("La recherche est limitée à 100 caractères.")).toBeOnTheScreen();
});

test("Today's search button focuses the field", async () => {
  await renderApp();
  TextInput.prototype.focus.mockClear();
  await press("Rechercher");
  expect(screen.getByLabelText(SEARCH_LABEL)).toBeOnTheScreen();
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
