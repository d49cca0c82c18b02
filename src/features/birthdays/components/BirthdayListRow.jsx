import { memo } from "react";
import { View } from "react-native";
import { Badge } from "../../../shared/components/Badge";
import { ContactAvatar } from "../../../shared/components/ContactAvatar";
import { Row } from "../../../shared/components/Row";
import { useIsCompactLayout } from "../../../shared/hooks/useIsCompactLayout";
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
  const isCompact = useIsCompactLayout();
  const openBirthday = useOpenBirthday();
  const ageBadge = age !== null && (
    <Badge label={formatAge(age)} tone="birthday" isFilled={isMilestoneAge(age)} />
  );

  return (
    <Row
      leading={<ContactAvatar person={person} />}
      title={person.displayName}
      subtitle={joinDetails(
        formatShortDate(startDate, { withWeekday: false }),
        formatRelativeDays(countDaysBetween(today, startDate)),
      )}
      trailing={!isCompact && ageBadge}
      footer={isCompact && ageBadge && <View className="flex-row pt-0.5">{ageBadge}</View>}
      action={<BirthdayBell person={person} />}
      onPress={() => openBirthday(person)}
    />
  );
});
