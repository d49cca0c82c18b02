// A scene is a screen in one state: its URL parameters, and the steps that lead to it. A step is
// the name of a control to press, or a function of the page actions.
const openTab = (name) => (actions) => actions.openTab(name);
const typeText = (label, text) => (actions) => actions.typeText(label, text);
const waitForText = (text) => (actions) => actions.waitForText(text);
const setFault =
  (...fault) =>
  (actions) =>
    actions.setFault(...fault);

const MONTH = openTab("Mois");
const AGENDA = openTab("Agenda");
const BIRTHDAYS = openTab("Anniversaires");
const MORE = openTab("Plus");
const SETTINGS = [MORE, "Réglages"];
const SCHOOL_EXPORT = [MORE, "Vacances scolaires", "Ajouter au calendrier"];
const SCHOOL_EXPORTED = [...SCHOOL_EXPORT, "Ajouter 6", "Terminé"];
const AGENDA_FIELD = "Fête, prénom, événement…";

function defineScene(name, steps = [], parameters = {}) {
  return {
    name,
    steps,
    parameters: { now: "2027-05-06T09:41", scenario: "onboarded", ...parameters },
  };
}

export const SCENES = [
  defineScene("onboarding-zone", ["Zone B"], { scenario: "fresh" }),
  defineScene("onboarding-search", [typeText("Département ou académie", "loire")], {
    scenario: "fresh",
  }),
  defineScene("onboarding-calendar", ["Zone B", "Continuer"], { scenario: "fresh" }),
  defineScene("onboarding-contacts", ["Zone B", "Continuer", "Plus tard"], { scenario: "fresh" }),
  defineScene("onboarding-notifications", ["Zone B", "Continuer", "Plus tard", "Plus tard"], {
    scenario: "fresh",
  }),

  defineScene("today"),
  defineScene("today-quiet", [], { scenario: "empty", now: "2027-01-12T09:41" }),
  defineScene("today-denied", [], { scenario: "denied", now: "2027-02-24T09:41" }),
  defineScene("today-unavailable", [], { scenario: "unavailable" }),
  defineScene("today-corrupt", [], { scenario: "corrupt" }),
  defineScene("today-past-data", [], {
    scenario: "empty",
    zone: "wallis-et-futuna",
    now: "2027-09-15T09:41",
  }),
  defineScene("today-large", [], { scenario: "large" }),

  defineScene("month", [MONTH, "mercredi 12 mai"]),
  defineScene("month-other", [MONTH, "Mai 2027", "décembre"]),
  defineScene("month-picker", [MONTH, "Mai 2027"]),
  defineScene("month-legend", [MONTH, "Légende"]),
  defineScene("month-large", [MONTH], { scenario: "large" }),

  defineScene("agenda", [AGENDA]),
  defineScene("agenda-search", [AGENDA, typeText(AGENDA_FIELD, "paques")]),
  defineScene("agenda-no-result", [AGENDA, typeText(AGENDA_FIELD, "xyz")]),
  defineScene("agenda-empty", [AGENDA, "Événements"], { scenario: "skipped" }),

  defineScene("event-detail", ["Déjeuner en famille"]),
  defineScene("event-recurring", [MONTH, "mercredi 19 mai", "Cours de piano"]),
  defineScene("event-read-only", [MONTH, "jeudi 27 mai", "Concert"]),
  defineScene("event-delete", ["Déjeuner en famille", "Supprimer"]),
  defineScene("event-editor", [
    MONTH,
    "mardi 11 mai",
    "Nouvel événement",
    typeText("Titre", "Dentiste"),
  ]),
  defineScene("event-editor-invalid", [
    "Nouvel événement",
    "Heure de fin",
    typeText("HH:MM", "08:00"),
    "Valider",
    "Enregistrer",
  ]),
  defineScene("event-editor-failed", [
    "Nouvel événement",
    typeText("Titre", "Dentiste"),
    setFault("calendarStore", "createEvent", "unavailable"),
    "Enregistrer",
  ]),
  defineScene("event-editor-calendars", ["Nouvel événement", "Calendrier"]),
  defineScene("event-denied", ["Nouvel événement"], { scenario: "denied" }),

  defineScene("birthdays", [BIRTHDAYS]),
  defineScene("birthdays-next", [BIRTHDAYS, "Aujourd’hui Camille", "Masquer"]),
  defineScene("birthdays-several", [BIRTHDAYS], { scenario: "large" }),
  defineScene("birthdays-search", [
    BIRTHDAYS,
    "Rechercher un proche",
    typeText("Nom ou prénom", "mar"),
  ]),
  defineScene("birthdays-menu", [BIRTHDAYS, "Plus d’options"]),
  ...["empty", "skipped", "denied", "limited", "unavailable", "slow"].map((scenario) =>
    defineScene(`birthdays-${scenario}`, [BIRTHDAYS], { scenario }),
  ),
  defineScene("birthday-detail", [BIRTHDAYS, "Hugo Bernard", "La veille"]),
  defineScene("birthday-detail-long-name", [
    BIRTHDAYS,
    "Rechercher un proche",
    typeText("Nom ou prénom", "roche"),
    "Marie-Charlotte",
  ]),
  defineScene("birthday-detail-today", ["Camille Laurent"]),
  defineScene("birthday-offsets", ["Camille Laurent", "Autre"]),
  defineScene("birthday-numbers", [BIRTHDAYS, "Hugo Bernard", "Appeler"]),
  defineScene("birthday-add", [BIRTHDAYS, "Plus d’options", "Ajouter un anniversaire"]),
  defineScene("birthday-hidden", [
    BIRTHDAYS,
    "Hugo Bernard",
    "Masquer",
    "Plus d’options",
    "Personnes masquées",
  ]),

  defineScene("more", [MORE]),
  defineScene("feasts", [MORE, "Fêtes et fériés"]),
  defineScene("feasts-holidays", [MORE, "Fêtes et fériés", "Jours fériés", "Afficher Victoire"]),
  defineScene("feasts-reminder", [MORE, "Fêtes et fériés", "Ajouter un rappel pour Victoire"]),
  defineScene("feasts-traditions", [MORE, "Fêtes et fériés", "Traditions affichées"]),
  defineScene("feasts-export", [MORE, "Fêtes et fériés", "Ajouter au calendrier"]),
  defineScene("feast-detail", ["Ascension"]),
  defineScene("feast-detail-estimated", [MONTH, "dimanche 16 mai", "Aïd el-Kébir"]),
  defineScene("feast-encyclopedia", ["Ascension", "En savoir plus"]),
  defineScene("feast-offline", ["Ascension", "En savoir plus"], { scenario: "offline" }),

  defineScene("school", [MORE, "Vacances scolaires"], { now: "2027-05-07T09:41" }),
  defineScene("school-provisional", [MORE, "Vacances scolaires"], { zone: "nouvelle-caledonie" }),
  defineScene("school-past-data", [MORE, "Vacances scolaires"], { zone: "wallis-et-futuna" }),
  defineScene("school-zones", [MORE, "Vacances scolaires", "Zone :"]),
  defineScene("school-period", ["Prochaines vacances"], { now: "2027-01-12T09:41" }),
  defineScene("school-exported", SCHOOL_EXPORTED),

  defineScene("export", SCHOOL_EXPORT),
  defineScene("export-selection", [...SCHOOL_EXPORT, "Périodes"]),
  defineScene("export-running", [
    ...SCHOOL_EXPORT,
    setFault("calendarStore", "createEvent", "hang"),
    "Ajouter 6",
  ]),
  defineScene("export-done", [...SCHOOL_EXPORT, "Ajouter 6", waitForText("Ajout terminé")]),
  defineScene("export-failed", [
    ...SCHOOL_EXPORT,
    setFault("calendarStore", "createEvent", "unavailable"),
    "Ajouter 6",
  ]),
  defineScene("export-denied", SCHOOL_EXPORT, { scenario: "denied" }),
  defineScene("export-removed", [
    ...SCHOOL_EXPORTED,
    "Retirer du calendrier",
    "Retirer",
    waitForText("Retrait terminé"),
  ]),

  defineScene("name-days", [MORE, "Prénoms"]),
  defineScene("name-days-contacts", [MORE, "Prénoms", "Mes contacts"]),
  defineScene("name-days-export", [MORE, "Prénoms", "Ajouter au calendrier"]),
  defineScene("name-day-detail", ["Prudence Morel"]),
  defineScene("name-day-duplicate", [
    MORE,
    "Prénoms",
    "Nouveau prénom",
    typeText("Prénom", "prudence"),
    "Fêter le",
  ]),
  defineScene("saints", [MORE, "Saints"]),
  defineScene("saint-detail", [MONTH, "dimanche 30 mai", "Saint Ferdinand"]),

  defineScene("departments", [MORE, "Départements"]),
  defineScene("departments-search", [
    MORE,
    "Départements",
    typeText("Numéro, nom, ville ou région", "97"),
  ]),
  defineScene("dial-codes", [MORE, "Indicatifs"]),
  defineScene("useful-links", [MORE, "Numéros et sites"]),
  defineScene("useful-links-no-phone", [MORE, "Numéros et sites", "Appeler le 15"], {
    scenario: "unavailable",
  }),

  defineScene("settings", SETTINGS),
  defineScene("settings-zone", [...SETTINGS, "Zone scolaire"]),
  defineScene("settings-reminders", [...SETTINGS, "Rappels"]),
  defineScene("settings-reminders-denied", [...SETTINGS, "Rappels"], { scenario: "denied" }),
  defineScene("settings-calendars", [...SETTINGS, "Calendriers"]),
  defineScene("settings-hidden-feasts", [...SETTINGS, "Fêtes masquées"]),
  defineScene("settings-exports", [
    ...SCHOOL_EXPORTED,
    "Retour",
    "Réglages",
    "Événements exportés",
  ]),
  defineScene("settings-exports-empty", [...SETTINGS, "Événements exportés"]),
  defineScene("settings-about", [...SETTINGS, "À propos"]),
  defineScene("settings-licences", [...SETTINGS, "À propos", "Licences"]),
];
