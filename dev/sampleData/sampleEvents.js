import { addDays, getWeekday } from "../../src/shared/lib/civilDate";
import { buildCalendar } from "../../test/fakes/fakeCalendarStore";
import { buildAllDayEvent, buildTimedEvent } from "../../test/fakes/fakeEvents";

// [title, days from today, start, end, other fields]
const TIMED_EVENTS = [
  [
    "Déjeuner en famille",
    0,
    "12:30",
    "15:00",
    { calendarId: "family", location: "Nantes", notes: "Apporter le dessert et les bougies." },
  ],
  ["Dentiste", 5, "10:00", "10:30", { location: "12 rue des Lilas" }],
  ["Conseil d’école", 14, "18:00", "19:30", { calendarId: "family" }],
  [
    "Réunion de lancement du nouveau site avec toute l’équipe de Lyon",
    15,
    "09:30",
    "11:00",
    { calendarId: "work", location: "Salle Loire" },
  ],
  ["Concert à la salle des fêtes", 21, "20:30", "23:00", { calendarId: "town" }],
  ["Contrôle technique", 33, "08:15", "09:00", {}],
  ["Dîner chez Sophie", 45, "19:30", "23:30", { location: "Rezé" }],
  ["Coiffeur", -2, "17:00", "17:45", {}],
  ["Entretien annuel", -12, "14:00", "15:00", { calendarId: "work" }],
];
const WEDNESDAY = 3;

export function createSampleCalendars() {
  return [
    buildCalendar({ id: "personal", title: "Personnel", isPrimary: true }),
    buildCalendar({ id: "family", title: "Famille", color: "#1E9E6F" }),
    buildCalendar({ id: "work", title: "Travail", accountName: "Exchange", color: "#E8801A" }),
    buildCalendar({
      id: "town",
      title: "Agenda de la ville",
      accountName: "Abonnements",
      color: "#9B59D0",
      isWritable: false,
    }),
    buildCalendar({
      id: "birthdays",
      title: "Anniversaires",
      accountName: "Autres",
      color: "#8295AF",
      isWritable: false,
      isBirthdayCalendar: true,
    }),
  ];
}

export function createSampleEvents(today) {
  const buildEventOn = (date, title, start, end, fields) =>
    buildTimedEvent(title, `${date}T${start}`, `${date}T${end}`, fields);
  const nextWednesday = addDays(today, 7 + WEDNESDAY - getWeekday(today));
  return [
    ...TIMED_EVENTS.map(([title, dayCount, ...details]) =>
      buildEventOn(addDays(today, dayCount), title, ...details),
    ),
    // The fake store holds one entry per id, so this series has a single occurrence.
    buildEventOn(addDays(nextWednesday, 7), "Cours de piano", "17:00", "18:00", {
      calendarId: "family",
      isRecurring: true,
    }),
    buildAllDayEvent("Séjour à Saint-Malo", addDays(today, 37), addDays(today, 40), {
      calendarId: "family",
    }),
  ];
}
