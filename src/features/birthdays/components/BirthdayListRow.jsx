import { memo } from "react";
import { Badge } from "../../../shared/components/Badge";
import { BadgedRow } from "../../../shared/components/BadgedRow";
import { ContactAvatar } from "../../../shared/components/ContactAvatar";
import { useToday } from "../../../shared/hooks/useToday";
import { countDaysBetween } from "../../../shared/lib/civilDate";
import { formatRelativeDays, formatShortDate } from "../../../shared/lib/frenchDates";
import { joinDetails } from "../../../shared/lib/frenchText";
import { useOpenBirthday } from "../hooks/useOpenBirthday";
import { isMilestoneAge } from "../lib/birthdayOccurrences";
import { formatAge } from "../lib/birthdayTexts";
import { BirthdayBell } from "./BirthdayBell";

export const BirthdayListRow = memo(function BirthdayListRow({ item }) {
  const { person, age, startDate } = item;
  const today = useToday();
  const openBirthday = useOpenBirthday();
  const ageBadge = age !== null && (
    <Badge label={formatAge(age)} tone="birthday" isFilled={isMilestoneAge(age)} />
  );

  return (
    <BadgedRow
      leading={<ContactAvatar person={person} />}
      title={person.displayName}
      subtitle={joinDetails(
        formatShortDate(startDate, { withWeekday: false }),
        formatRelativeDays(countDaysBetween(today, startDate)),
      )}
      badge={ageBadge}
      action={<BirthdayBell person={person} />}
      onPress={() => openBirthday(person)}
    />
  );
});
