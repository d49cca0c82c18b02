import { screen } from "@testing-library/react-native";
import { buildContact } from "../fakes/fakeContactStore";
import { renderApp } from "../support/renderApp";
import { listTexts, openFromMore, openTab, press, typeText } from "../support/userActions";

async function openList(name, options) {
  const services = await renderApp(options);
  await openFromMore(name);
  return services;
}

test("the hub has live subtitles", async () => {
  await renderApp({ now: "2027-05-07T08:00" });
  await openTab("Plus");
  expect(listTexts(/, (demain|aujourd’hui)$|^Reprise/)).toEqual([
    "Victoire 1945, demain",
    "Reprise lundi",
    "Gisèle, aujourd’hui",
    "Saint Désiré, demain",
  ]);
});

describe("school holidays", () => {
  test("feature the running break", async () => {
    await openList("Vacances scolaires", { now: "2027-05-07T08:00" });
    expect(screen.getByText("Reprise le lundi 10 mai, dans 3 jours")).toBeOnTheScreen();
  });

  test("of another zone do not change the user's zone", async () => {
    await openList("Vacances scolaires");
    await press("Zone :", "Guyane", "Retour");
    expect(screen.getByText("Zone B")).toBeOnTheScreen();
  });

  test("mark provisional dates", async () => {
    await openList("Vacances scolaires", { preferences: { zone: "nouvelle-caledonie" } });
    expect(listTexts("À confirmer")).toHaveLength(5);
  });

  test("say when the data has run out", async () => {
    await openList("Vacances scolaires", { preferences: { zone: "wallis-et-futuna" } });
    expect(screen.getByText(/^Dates non disponibles dans cette version/)).toBeOnTheScreen();
  });
});

describe("name days", () => {
  test("open at today", async () => {
    await openList("Prénoms");
    expect(screen.getByLabelText("jeudi 6 mai")).toBeOnTheScreen();
  });

  test("are searched without accents", async () => {
    await openList("Prénoms");
    await typeText("Rechercher un prénom", "maelys");
    expect(screen.getByLabelText("lundi 24 mai")).toBeOnTheScreen();
  });

  test("are filtered to the user's contacts", async () => {
    await openList("Prénoms", { contacts: [buildContact("Yves Dubois")] });
    await press("Mes contacts");
    expect(screen.getAllByLabelText(/^\w+ \d+ mai$/)).toHaveLength(1);
    expect(screen.getByText("Yves Dubois")).toBeOnTheScreen();
  });

  test("lose a deleted custom name", async () => {
    await openList("Prénoms");
    await press("Nouveau prénom");
    await typeText("Prénom", "Titouanig");
    await press("Fêter le 6 mai", "Mes ajouts", "Titouanig", "Supprimer Titouanig", "Retour");
    expect(screen.getByText("Aucun prénom ajouté")).toBeOnTheScreen();
  });
});

test("saints are searched by their liturgical celebration", async () => {
  await openList("Saints");
  await typeText("Nom d’un saint", "jeanne d'arc");
  expect(screen.getByText("Saint Ferdinand")).toBeOnTheScreen();
});

test("a dialling code finds its country", async () => {
  await openList("Indicatifs");
  await typeText("Pays ou indicatif", "0032");
  expect(screen.getByText("Belgique")).toBeOnTheScreen();
});

describe("useful links", () => {
  test.each([
    ["samu", "Appeler le 15", "tel:15"],
    ["114", "Urgences par SMS", "sms:114"],
    ["legifrance", "Légifrance", "https://www.legifrance.gouv.fr/"],
  ])("found with %j open from « %s »", async (query, controlName, url) => {
    const { linking } = await openList("Numéros et sites utiles");
    await typeText("Service ou numéro", query);
    await press(controlName);
    expect(linking.openedUrls).toEqual([url]);
  });

  test("label a premium-rate number", async () => {
    await openList("Numéros et sites utiles");
    await typeText("Service ou numéro", "opposition");
    expect(screen.getByText("Numéro surtaxé")).toBeOnTheScreen();
  });

  test("show the number when the device cannot call", async () => {
    await openList("Numéros et sites utiles", { faults: { linking: { openUrl: "unavailable" } } });
    await press("Appeler le 112");
    expect(screen.getByText(/Composez le 112/)).toBeOnTheScreen();
  });
});
