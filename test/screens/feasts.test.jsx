import { act, screen } from "@testing-library/react-native";
import { FakeWebView } from "../fakes/FakeWebView";
import { flushUpdates, renderApp } from "../support/renderApp";
import {
  listTexts,
  openFromMore,
  openTab,
  press,
  queryControls,
  typeText,
} from "../support/userActions";

const NEW_YEAR = "2027-01-01T08:00";

async function openFeasts(options) {
  const services = await renderApp({ now: NEW_YEAR, ...options });
  await openFromMore("Fêtes et fériés");
  return services;
}

async function openEncyclopedia(options) {
  const services = await renderApp(options);
  await press("Ascension", "En savoir plus");
  return services;
}

function getWebViewProps() {
  return screen.UNSAFE_getByType(FakeWebView).props;
}

test("the list opens at the next feast", async () => {
  await openFeasts({ now: "2027-12-01T08:00" });
  expect(screen.getByText("Saint-Nicolas")).toBeOnTheScreen();
  expect(screen.queryByText("Épiphanie")).toBeNull();
});

test("past feasts follow a request", async () => {
  await openFeasts({ now: "2027-01-07T08:00" });
  await press("Voir 3 fêtes passées");
  expect(screen.getByText("Épiphanie")).toBeOnTheScreen();
});

test("a tradition filter keeps its feasts only", async () => {
  await openFeasts();
  await press("Musulmanes");
  expect(listTexts(/^(Épiphanie|Début du ramadan)$/)).toEqual(["Début du ramadan"]);
});

test("a public holiday on a Thursday is marked as a possible long weekend", async () => {
  await openFeasts();
  await press("Année précédente", "Jours fériés");
  expect(queryControls("Jour de l’an")[0]).toHaveTextContent(/FériéPont possible/);
});

test("a bell sets an offset", async () => {
  const { notifier } = await openFeasts();
  await press("Ajouter un rappel pour Chandeleur", "1 semaine avant");
  expect(
    notifier
      .getQueue()
      .slice(0, 2)
      .map(({ title }) => title),
  ).toEqual(["Dans 7 jours\u00a0: Chandeleur", "Demain\u00a0: Chandeleur"]);
});

test("a hidden feast leaves the export", async () => {
  const { calendarStore } = await openFeasts();
  await press(
    "Jours fériés",
    "Afficher Jour de l’an",
    "Ajouter au calendrier",
    "Ajouter 10 événements",
  );
  expect([...calendarStore.events.values()][0].title).toBe("Lundi de Pâques");
});

test("a hidden tradition leaves the Agenda", async () => {
  await openFeasts();
  await press("Traditions affichées", "Fêtes juives", "Fermer", "Retour");
  await openTab("Agenda");
  await typeText("Fête, prénom, événement…", "pourim");
  expect(screen.getByText("Aucun résultat")).toBeOnTheScreen();
});

test("showing a feast of a hidden tradition offers to show the tradition", async () => {
  await openFeasts({ preferences: { hiddenTraditions: ["catholic"] } });
  await press("Afficher Épiphanie", "Afficher la tradition");
  expect(screen.queryByText("Masquée")).toBeNull();
});

test("a Muslim feast says that it may vary and starts the evening before", async () => {
  await renderApp({ now: "2027-05-16T08:00" });
  await press("Aïd el-Kébir");
  expect(screen.getByText(/^La date peut varier d’un jour.*la veille au soir/)).toBeOnTheScreen();
});

test("the detail gives the coming years' dates", async () => {
  await renderApp();
  await press("Ascension");
  expect(listTexts(/^jeudi \d+ mai$/)).toEqual([
    "jeudi 25 mai",
    "jeudi 10 mai",
    "jeudi 30 mai",
    "jeudi 22 mai",
  ]);
});

test("the encyclopedia loads the French Wikipedia page", async () => {
  await openEncyclopedia();
  expect(getWebViewProps().source.uri).toBe("https://fr.wikipedia.org/wiki/Ascension_(f%C3%AAte)");
});

test("the encyclopedia refuses to leave Wikipedia", async () => {
  await openEncyclopedia();
  const isAllowed = await act(async () =>
    getWebViewProps().onShouldStartLoadWithRequest({ url: "https://example.com/" }),
  );
  expect(isAllowed).toBe(false);
});

test.each(["onError", "onHttpError", "onRenderProcessGone", "onContentProcessDidTerminate"])(
  "the encyclopedia needs a connection after %s",
  async (eventName) => {
    await openEncyclopedia();
    act(() => getWebViewProps()[eventName]());
    await flushUpdates();
    expect(screen.getByText("Connexion requise")).toBeOnTheScreen();
  },
);

test("the encyclopedia loads on retry once the device is online", async () => {
  const { network } = await openEncyclopedia({ isOnline: false });
  network.connection.isOnline = true;
  await press("Réessayer");
  expect(screen.getByTestId("web-view")).toBeOnTheScreen();
});
