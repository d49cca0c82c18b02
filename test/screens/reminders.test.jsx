import { act, screen } from "@testing-library/react-native";
import { buildContact } from "../fakes/fakeContactStore";
import { advanceTime, flushUpdates, renderApp, returnToForeground } from "../support/renderApp";
import {
  getControl,
  openFromMore,
  openTab,
  pickDateTime,
  press,
  relaunchApp,
} from "../support/userActions";

const HUGO = buildContact("Hugo Bernard", "1990-05-12");
const HUGO_TARGET = { kind: "birthday", id: "bernard hugo|05-12|1990|Hugo Bernard" };

function listDatesIn2027(notifier) {
  return notifier
    .getQueue()
    .map(({ id }) => id.replace("reminder:", ""))
    .filter((date) => date.startsWith("2027"));
}

async function openBirthdays(options) {
  const services = await renderApp({ contacts: [HUGO], ...options });
  await openTab("Anniversaires");
  return services;
}

test("switching a bell off cancels its reminder, with a haptic", async () => {
  const { notifier, haptics } = await openBirthdays();
  await press("Rappel pour Hugo Bernard");
  expect(notifier.getQueue()).toEqual([]);
  expect(haptics.calls).toEqual(["playSelection"]);
});

test("a bell asks for the permission when the system still can", async () => {
  const { notifier } = await openBirthdays({ notifications: { status: "requestable" } });
  await press("Rappel pour Hugo Bernard");
  expect(listDatesIn2027(notifier)).toEqual(["2027-05-12"]);
});

test("a bell without the permission leads to the settings", async () => {
  const { linking } = await openBirthdays({ notifications: { status: "blocked" } });
  await press("Rappel pour Hugo Bernard", "Ouvrir les réglages");
  expect(linking.openedUrls).toEqual(["app-settings:"]);
});

test("a person can have several offsets", async () => {
  const { notifier } = await openBirthdays();
  await press("Hugo Bernard", "La veille", "Autre", "3 jours avant");
  expect(listDatesIn2027(notifier)).toEqual(["2027-05-09", "2027-05-11", "2027-05-12"]);
});

test("a person's detail says when the next reminder fires", async () => {
  await openBirthdays();
  await press("Hugo Bernard", "La veille");
  expect(screen.getByText("Prochain : mardi 11 mai à 09:00")).toBeOnTheScreen();
});

test("a custom reminder survives new contact ids and a relaunch", async () => {
  const services = await openBirthdays();
  await press("Hugo Bernard", "La veille", "Le jour même");
  services.contactStore.replaceContacts([{ ...HUGO, id: "restored" }], { isObserved: false });
  await relaunchApp(services);
  expect(listDatesIn2027(services.notifier)).toEqual(["2027-05-11"]);
});

test("a hidden person has no reminder", async () => {
  const { notifier } = await openBirthdays();
  await press("Hugo Bernard", "Masquer");
  expect(notifier.getQueue()).toEqual([]);
});

test("the default time and offsets apply to every birthday", async () => {
  const { notifier } = await renderApp({ contacts: [HUGO] });
  await openFromMore("Réglages", "Rappels", "La veille");
  await pickDateTime("Heure des rappels", "18:30");
  expect(notifier.getQueue()[0].date).toEqual(new Date("2027-05-11T18:30"));
});

test("the settings say until when reminders are scheduled", async () => {
  await renderApp({ contacts: [HUGO] });
  await openFromMore("Réglages", "Rappels");
  expect(screen.getByText(/^Rappels programmés jusqu’au 12 mai 2028/)).toBeOnTheScreen();
});

test("a failed contacts read leaves the queue as it is", async () => {
  const services = await renderApp({ contacts: [HUGO] });
  services.contactStore.faults.listContacts = "unavailable";
  await relaunchApp(services);
  expect(listDatesIn2027(services.notifier)).toEqual(["2027-05-12"]);
});

test("unreadable settings leave the queue as it is", async () => {
  const services = await openBirthdays();
  await press("Hugo Bernard", "La veille");
  services.storage.faults.getItem = "unavailable";
  await relaunchApp(services);
  expect(listDatesIn2027(services.notifier)).toEqual(["2027-05-11", "2027-05-12"]);
});

test("the foreground restores reminders that the system lost", async () => {
  const { notifier } = await renderApp({ contacts: [HUGO] });
  await notifier.cancelAll();
  await returnToForeground();
  expect(listDatesIn2027(notifier)).toEqual(["2027-05-12"]);
});

test.each(["unavailable", "permission_denied", "hang"])(
  "scheduling that is %s is reported and can be retried",
  async (fault) => {
    const { notifier } = await openBirthdays({ faults: { notifier: { schedule: fault } } });
    await advanceTime(60_000);
    delete notifier.faults.schedule;
    await press("Certains rappels n’ont pas pu être programmés");
    expect(listDatesIn2027(notifier)).toEqual(["2027-05-12"]);
  },
);

describe("a tap on a notification", () => {
  async function tapFirstNotification(notifier) {
    act(() => notifier.tapNotification(notifier.getQueue()[0]));
    await flushUpdates();
  }

  test("opens the person", async () => {
    await tapFirstNotification((await renderApp({ contacts: [HUGO] })).notifier);
    expect(screen.getByText("Naissance le samedi 12 mai 1990")).toBeOnTheScreen();
  });

  test("opens the day when it is about several people", async () => {
    await tapFirstNotification(
      (await renderApp({ contacts: [HUGO, buildContact("Zoé Colin", "--05-12")] })).notifier,
    );
    expect(getControl("mercredi 12 mai 2027")).toBeSelected();
  });

  test("opens the feast", async () => {
    await renderApp({
      notifications: { launchTarget: { kind: "feast", id: "pentecost", date: "2027-05-16" } },
    });
    expect(screen.getByText("Dimanche 16 mai 2027")).toBeOnTheScreen();
  });

  test("opens the person from a cold start", async () => {
    await renderApp({ contacts: [HUGO], notifications: { launchTarget: HUGO_TARGET } });
    expect(screen.getByText("Naissance le samedi 12 mai 1990")).toBeOnTheScreen();
  });

  test("falls back to the list for a deleted contact", async () => {
    await renderApp({ notifications: { launchTarget: HUGO_TARGET } });
    expect(screen.getByText("Aucun anniversaire")).toBeOnTheScreen();
  });
});
