import { parseIsoDate } from "../../../shared/lib/civilDate";
import { formatList } from "../../../shared/lib/frenchText";
import { formatAge } from "../../birthdays/lib/birthdayTexts";
import { listSaintFirstNames } from "../../saints/lib/saintDays";

const EXCLAMATION = "\u00a0!";

function getShortName({ firstName, displayName }) {
  return firstName || displayName;
}

function describeBirthdays(birthdays) {
  if (birthdays.length > 2) return `${birthdays.length}\u00a0proches fêtent leur anniversaire`;
  const names = formatList(birthdays.map(({ person }) => getShortName(person)));
  if (birthdays.length === 2) return `${names} fêtent leur anniversaire`;
  const [{ age }] = birthdays;
  return age === null
    ? `${names} fête son anniversaire`
    : `${names} a ${formatAge(age).replace(" ", "\u00a0")}`;
}

/**
 * Returns the mascot's `pose` and sentence (`before`, `emphasis`, `after`) for `today` and its
 * `items`.
 */
export function composeDaySentence(today, items) {
  const listKind = (kind) => items.filter((item) => item.kind === kind);
  const birthdays = listKind("birthday");
  const publicHoliday = items.find((item) => item.isPublicHoliday);

  if (birthdays.length > 0) {
    return {
      pose: "party",
      before: publicHoliday ? "C’est férié, et " : "Aujourd’hui, ",
      emphasis: describeBirthdays(birthdays),
      after: EXCLAMATION,
    };
  }
  if (publicHoliday?.feast.isSolemn) {
    return {
      pose: "idle",
      before: "Jour férié\u00a0: ",
      emphasis: publicHoliday.title,
      after: ".",
    };
  }
  if (publicHoliday) {
    return {
      pose: "party",
      before: "C’est férié\u00a0: ",
      emphasis: publicHoliday.title,
      after: EXCLAMATION,
    };
  }

  const celebratedNames = [
    ...new Set(listKind("nameDay").flatMap(({ people }) => people.map(getShortName))),
  ];
  if (celebratedNames.length > 0) {
    return {
      pose: "idle",
      before: "Pensez à souhaiter une bonne fête à ",
      emphasis: formatList(celebratedNames, 3),
      after: EXCLAMATION,
    };
  }

  const feast = listKind("feast").find((item) => item.startDate === today);
  if (feast) {
    return {
      pose: "idle",
      before: "Au calendrier ce jour\u00a0: ",
      emphasis: feast.title,
      after: ".",
    };
  }
  if (listKind("schoolHoliday").length > 0) {
    return {
      pose: "idle",
      before: "Pas de classe, ",
      emphasis: "ce sont les vacances",
      after: EXCLAMATION,
    };
  }

  const firstNames = listSaintFirstNames(parseIsoDate(today));
  if (firstNames.length > 0) {
    return {
      pose: "idle",
      before: "Cocorico\u00a0! Bonne fête aux ",
      emphasis: formatList(firstNames),
      after: ".",
    };
  }
  return {
    pose: "idle",
    before: "Cocorico\u00a0! Je vous souhaite une ",
    emphasis: "belle journée",
    after: ".",
  };
}
