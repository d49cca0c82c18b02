import { fireEvent, screen } from "@testing-library/react-native";
import { buildContact } from "../fakes/fakeContactStore";
import { advanceTime, flushUpdates, renderApp } from "../support/renderApp";
import {
  getControl,
  listTexts,
  openTab,
  press,
  queryControls,
  typeText,
} from "../support/userActions";

const MOBILE = { label: "Mobile", number: "06 39 98 12 01" };
const CAMILLE = buildContact("Camille Laurent", "1991-05-06");
const HUGO = buildContact("Hugo Bernard", "1990-05-12", { phoneNumbers: [MOBILE] });
const LEA = buildContact("Léa Martin", "1992-04-08");
const HIDDEN = { includeHiddenElements: true };

async function openBirthdays(contacts, options) {
  const services = await renderApp({ contacts, ...options });
  await openTab("Anniversaires");
  return services;
}

describe("the list", () => {
  test("is sorted by next occurrence under month headers", async () => {
    await openBirthdays([LEA, HUGO, CAMILLE]);
    expect(listTexts(/^(Camille Laurent|Hugo Bernard|Léa Martin|Mai|Avril 2028)$/)).toEqual([
      "Camille Laurent",
      "Mai",
      "Hugo Bernard",
      "Avril 2028",
      "Léa Martin",
    ]);
  });

  test("gives each row its date, countdown and age", async () => {
    await openBirthdays([CAMILLE, HUGO]);
    expect(getControl("Hugo Bernard")).toHaveTextContent(/12 mai · dans 6 jours37 ans/);
  });

  test("features the next birthday when none is today", async () => {
    await openBirthdays([HUGO]);
    expect(screen.getByText("fêtera ses 37 ans le 12 mai")).toBeOnTheScreen();
  });

  test("features several birthdays of today together", async () => {
    await openBirthdays([CAMILLE, buildContact("Zoé Colin", "--05-06")]);
    expect(queryControls("Souhaiter son anniversaire")).toHaveLength(2);
  });

  test("shows duplicate contacts as one row", async () => {
    await openBirthdays([LEA, buildContact("Martin Léa", "1992-04-08")]);
    expect(screen.getByText("1 proche · 1 rappel")).toBeOnTheScreen();
  });

  test("is searched by name without accents", async () => {
    await openBirthdays([LEA, HUGO]);
    await press("Rechercher un proche");
    await typeText("Nom ou prénom", "LEA");
    expect(listTexts(/^(Hugo Bernard|Léa Martin)$/)).toEqual(["Léa Martin"]);
  });

  test("says when a search finds nobody", async () => {
    await openBirthdays([LEA]);
    await press("Rechercher un proche");
    await typeText("Nom ou prénom", "xyz");
    expect(screen.getByText("Aucun résultat")).toBeOnTheScreen();
  });

  test("falls back to initials when a photo fails", async () => {
    await openBirthdays([{ ...LEA, hasPhoto: true, photoUri: "file:///missing.png" }]);
    fireEvent(screen.getByTestId("contact-photo", HIDDEN), "error", {
      nativeEvent: { error: "Missing file" },
    });
    expect(screen.getByText("LM", HIDDEN)).toBeOnTheScreen();
  });

  test("reloads when the address book changes", async () => {
    const { contactStore } = await openBirthdays([]);
    contactStore.replaceContacts([LEA]);
    await advanceTime(500);
    await flushUpdates();
    expect(screen.getByText("Léa Martin")).toBeOnTheScreen();
  });

  test("explains the permission, then asks for it", async () => {
    await openBirthdays([LEA], { addressBook: { status: "requestable" } });
    await press("Autoriser les contacts");
    expect(screen.getByText("Léa Martin")).toBeOnTheScreen();
  });

  test("offers to extend limited access", async () => {
    const { contactStore } = await openBirthdays([LEA], { addressBook: { status: "limited" } });
    await press("Cette liste est partielle");
    expect(contactStore.calls).toContain("extendAccess");
  });

  test.each(["unavailable", "hang"])("recovers on retry from a read that is %s", async (fault) => {
    const { contactStore } = await openBirthdays([LEA], {
      faults: { contactStore: { listContacts: fault } },
    });
    await advanceTime(8000);
    delete contactStore.faults.listContacts;
    await press("Réessayer");
    expect(screen.getByText("Léa Martin")).toBeOnTheScreen();
  });
});

describe("a person", () => {
  async function openHugo(fields) {
    const services = await openBirthdays([{ ...HUGO, ...fields }]);
    await press("Hugo Bernard");
    return services;
  }

  test("has a birth date with its weekday", async () => {
    await openHugo();
    expect(screen.getByText("Naissance le samedi 12 mai 1990")).toBeOnTheScreen();
  });

  test("has a name day", async () => {
    await openHugo();
    expect(screen.getByText("1er avril · Saint Hugues")).toBeOnTheScreen();
  });

  test("gets a prefilled greeting", async () => {
    const { linking } = await openHugo();
    await press("Message");
    expect(decodeURIComponent(linking.openedUrls[0])).toMatch(
      /^sms:0639981201[?&]body=Joyeux anniversaire Hugo\s!/,
    );
  });

  test("is called on the chosen number", async () => {
    const { linking } = await openHugo({
      phoneNumbers: [MOBILE, { label: "Travail", number: "01 99 00 45 20" }],
    });
    await press("Appeler", "Travail");
    expect(linking.openedUrls).toEqual(["tel:0199004520"]);
  });

  test("without a number leads to the contact form", async () => {
    const { contactStore } = await openHugo({ phoneNumbers: [] });
    await press("Appeler", "Ajouter un numéro");
    expect(contactStore.openedContactIds).toEqual(["Hugo Bernard"]);
  });

  test.each([
    ["listPhoneNumbers", "Appeler", "Le numéro n’a pas pu être lu. Réessayez."],
    ["openContactForm", "Modifier", "La fiche du contact n’a pas pu s’ouvrir."],
  ])("reports a failure of %s", async (operationName, controlName, message) => {
    const { contactStore } = await openHugo();
    contactStore.faults[operationName] = "unavailable";
    await press(controlName);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("can be hidden, then shown again with undo", async () => {
    await openHugo();
    await press("Masquer");
    expect(screen.getByText("Aucun anniversaire")).toBeOnTheScreen();
    await press("Annuler");
    expect(screen.getByText("Hugo Bernard")).toBeOnTheScreen();
  });

  test("can be restored from the hidden people", async () => {
    await openHugo();
    await press(
      "Masquer",
      "Plus d’options",
      "Personnes masquées",
      "Rétablir Hugo Bernard",
      "Voir les anniversaires",
    );
    expect(screen.getByText("Hugo Bernard")).toBeOnTheScreen();
  });
});

describe("adding a birthday", () => {
  const PAUL = buildContact("Paul Vidal", null, { unreadableBirthday: "vers Noël" });

  test("names an unreadable date", async () => {
    await openBirthdays([PAUL]);
    await press("Ajouter un anniversaire");
    expect(screen.getByText("Date illisible : « vers Noël »")).toBeOnTheScreen();
  });

  test("reloads the contacts on return from the system form", async () => {
    const { contactStore } = await openBirthdays([PAUL]);
    await press("Ajouter un anniversaire");
    contactStore.replaceContacts([buildContact("Paul Vidal", "--12-24")], { isObserved: false });
    await press("Paul Vidal");
    expect(screen.getByText("Tous vos contacts ont une date")).toBeOnTheScreen();
  });
});
