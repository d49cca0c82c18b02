import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { View } from "react-native";
import { Button } from "../../../shared/components/Button";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { addDays, countDaysBetween } from "../../../shared/lib/civilDate";
import { formatDate } from "../../../shared/lib/frenchDates";
import { capitalizeText, formatCount, joinDetails } from "../../../shared/lib/frenchText";
import { useBirthdayPeople } from "../../birthdays/hooks/useBirthdayPeople";
import { listBirthdayItems } from "../../birthdays/lib/birthdayItems";
import { formatAge } from "../../birthdays/lib/birthdayTexts";
import { useFeastFilter } from "../../feasts/hooks/useFeastFilter";
import { ESTIMATE_LABEL, isEstimated } from "../../feasts/lib/feastCatalog";
import { listUpcomingFeastItems } from "../../feasts/lib/feastItems";
import { CalendarItemRow } from "./CalendarItemRow";
import { CountdownCards } from "./CountdownCards";

const BIRTHDAY_DAY_COUNT = 7;
const MAX_BIRTHDAY_ROWS = 5;
const FEAST_ROW_COUNT = 3;

function formatTiming(today, date) {
  const dayCount = countDaysBetween(today, date);
  return dayCount === 1 ? "Demain" : capitalizeText(formatDate(date, { withWeekday: true }));
}

/** What follows `today`: the countdowns, the week's birthdays and the next feasts. */
export function UpcomingSection({ today }) {
  const navigation = useNavigation();
  const feastFilter = useFeastFilter();
  const { people } = useBirthdayPeople();
  const feasts = useMemo(
    () => listUpcomingFeastItems(addDays(today, 1), feastFilter),
    [today, feastFilter],
  );
  const birthdays = useMemo(
    () =>
      listBirthdayItems(
        { startDate: addDays(today, 1), endDate: addDays(today, BIRTHDAY_DAY_COUNT + 1) },
        people,
      ),
    [today, people],
  );

  return (
    <View>
      <SectionTitle>À venir</SectionTitle>
      <CountdownCards
        today={today}
        zone={feastFilter.zone}
        publicHoliday={feasts.find((item) => item.isPublicHoliday)}
      />

      {birthdays.length > 0 && <SectionTitle>Anniversaires des 7 prochains jours</SectionTitle>}
      {birthdays.slice(0, MAX_BIRTHDAY_ROWS).map((item) => (
        <CalendarItemRow
          key={item.key}
          item={item}
          subtitle={joinDetails(
            formatTiming(today, item.startDate),
            item.age && formatAge(item.age),
          )}
          hasBell
        />
      ))}
      {birthdays.length > MAX_BIRTHDAY_ROWS && (
        <Button
          label={`Voir les ${formatCount(birthdays.length, "anniversaire")}`}
          variant="text"
          onPress={() => navigation.navigate("Birthdays")}
        />
      )}

      {feasts.length > 0 && <SectionTitle>Prochaines fêtes</SectionTitle>}
      {feasts.slice(0, FEAST_ROW_COUNT).map((item) => (
        <CalendarItemRow
          key={item.key}
          item={item}
          subtitle={joinDetails(
            formatTiming(today, item.startDate),
            isEstimated(item.feast) && ESTIMATE_LABEL,
          )}
        />
      ))}
    </View>
  );
}
