import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { Pressable, View } from "react-native";
import { Banner } from "../../../shared/components/Banner";
import { SectionedList } from "../../../shared/components/SectionedList";
import { Typography } from "../../../shared/components/Typography";
import { getMonthKey, parseIsoDate } from "../../../shared/lib/civilDate";
import { containsDate } from "../../../shared/lib/dateRanges";
import { formatDate } from "../../../shared/lib/frenchDates";
import { capitalizeText } from "../../../shared/lib/frenchText";
import { usePreferencesStore } from "../../../shared/stores/preferencesStore";
import { getSaintTitle } from "../../saints/lib/saintDays";
import { hasSchoolData } from "../../schoolHolidays/lib/schoolHolidayPeriods";
import { UNAVAILABLE_LABEL } from "../../schoolHolidays/lib/schoolHolidayTexts";
import { useMonthItems } from "../hooks/useMonthItems";
import { buildDayRows } from "../lib/calendarItems";
import { AddEventRow } from "./AddEventRow";
import { CalendarItemRow } from "./CalendarItemRow";
import { SourceBanners } from "./SourceBanners";

function DayTitle({ date }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-t-chip bg-groupedBackground px-5 pt-3">
      <Typography role="heading" variant="subheading">
        {capitalizeText(formatDate(date, { withWeekday: true }))}
      </Typography>
      <Pressable
        role="button"
        onPress={() => navigation.navigate("SaintDetail", { date })}
        className="min-h-11 shrink justify-center active:opacity-60"
      >
        <Typography variant="caption" color="secondaryText">
          {getSaintTitle(parseIsoDate(date))}
        </Typography>
      </Pressable>
    </View>
  );
}

/**
 * The items of `date`, under its children. Both scroll as one, so a small screen still reaches
 * every row.
 */
export function DayList({ date, children }) {
  const { items, calendarAccess, contactsAccess } = useMonthItems(getMonthKey(date));
  const lacksSchoolData = usePreferencesStore(
    (state) => !state.hiddenItemKinds.includes("schoolHoliday") && !hasSchoolData(state.zone, date),
  );
  const rows = useMemo(
    () => buildDayRows(items.filter((item) => containsDate(item, date))),
    [items, date],
  );
  const renderRow = useCallback(
    ({ item }) => <CalendarItemRow item={item} date={date} hasBell />,
    [date],
  );

  const header = (
    <View className="-mx-5 bg-surface">
      {children}
      <DayTitle date={date} />
    </View>
  );
  // The bottom padding clears the « Aujourd’hui » pill.
  const footer = (
    <View className="pb-7">
      <AddEventRow date={date} />
      {lacksSchoolData && (
        <Banner
          tone="schoolHoliday"
          message={`Vacances scolaires\u00a0: ${UNAVAILABLE_LABEL.toLowerCase()}.`}
        />
      )}
      <SourceBanners calendarAccess={calendarAccess} contactsAccess={contactsAccess} />
    </View>
  );

  return (
    <View className="flex-1 bg-groupedBackground">
      <SectionedList
        rows={rows}
        renderRow={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        bounces={false}
      />
    </View>
  );
}
