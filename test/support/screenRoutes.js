import { buildContact } from "../fakes/fakeContactStore";
import { buildTimedEvent } from "../fakes/fakeEvents";
import { openTab, press } from "./userActions";

/** A device on which every route below exists on 6 May 2027. */
export const ROUTE_DEVICE = {
  contacts: [
    buildContact("Camille Laurent", "1991-05-06", { photoUri: "file:///camille.png" }),
    buildContact("Prudence Morel"),
  ],
  events: [buildTimedEvent("Déjeuner", "2027-05-06T12:30", "2027-05-06T15:00")],
};

const SETTINGS = ["Plus", "Réglages"];

/** The way to each screen from launch, by route name: a tab, then the controls to press. */
export const SCREEN_ROUTES = {
  Today: ["Aujourd’hui"],
  Month: ["Mois"],
  Agenda: ["Agenda"],
  Birthdays: ["Anniversaires"],
  More: ["Plus"],
  About: [...SETTINGS, "À propos"],
  AddBirthday: ["Anniversaires", "Plus d’options", "Ajouter un anniversaire"],
  BirthdayDetail: ["Anniversaires", "Camille Laurent"],
  CalendarSettings: [...SETTINGS, "Calendriers"],
  CustomName: ["Plus", "Prénoms", "Nouveau prénom"],
  Departments: ["Plus", "Départements"],
  DialCodes: ["Plus", "Indicatifs"],
  Encyclopedia: ["Plus", "Fêtes et fériés", "Ascension", "En savoir plus"],
  EventDetail: ["Aujourd’hui", "Déjeuner"],
  EventEditor: ["Aujourd’hui", "Nouvel événement"],
  Exports: [...SETTINGS, "Événements exportés"],
  FeastDetail: ["Plus", "Fêtes et fériés", "Ascension"],
  Feasts: ["Plus", "Fêtes et fériés"],
  HiddenFeasts: [...SETTINGS, "Fêtes masquées"],
  HiddenPeople: [...SETTINGS, "Personnes masquées"],
  Licences: [...SETTINGS, "À propos", "Licences"],
  NameDayDetail: ["Aujourd’hui", "Prudence Morel"],
  NameDays: ["Plus", "Prénoms"],
  ReminderSettings: [...SETTINGS, "Rappels"],
  SaintDetail: ["Aujourd’hui", "Bienheureuse Prudence"],
  Saints: ["Plus", "Saints"],
  SchoolHolidays: ["Plus", "Vacances scolaires"],
  SchoolPeriodDetail: ["Plus", "Vacances scolaires", "Toussaint"],
  Settings: SETTINGS,
  UsefulLinks: ["Plus", "Numéros et sites utiles"],
  ZoneSettings: [...SETTINGS, "Zone scolaire"],
};

export async function followRoute([tabName, ...controlNames]) {
  await openTab(tabName);
  await press(...controlNames);
}
