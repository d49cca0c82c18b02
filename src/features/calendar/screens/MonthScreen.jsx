import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useCallback } from "react";
import { View } from "react-native";
import { Chip } from "../../../shared/components/Chip";
import { IconButton } from "../../../shared/components/IconButton";
import { Screen } from "../../../shared/components/Screen";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { useDisclosure } from "../../../shared/hooks/useDisclosure";
import { useToday } from "../../../shared/hooks/useToday";
import { getMonthKey, getYear } from "../../../shared/lib/civilDate";
import { containsDate, COVERED_RANGE } from "../../../shared/lib/dateRanges";
import { formatMonthTitle } from "../../../shared/lib/frenchDates";
import { AddEventButton } from "../../events/components/AddEventButton";
import { DayList } from "../components/DayList";
import { LegendSheet } from "../components/LegendSheet";
import { MonthPager } from "../components/MonthPager";
import { MonthPickerSheet } from "../components/MonthPickerSheet";
import { WeekdayLabels } from "../components/WeekdayLabels";
import { getMonthIndex, getMonthKeyAt } from "../lib/monthGrid";

/**
 * The selected day is the route's `date`, which a notification can set; without one it follows
 * today.
 */
export function MonthScreen({ navigation, route }) {
  const today = useToday();
  const selectedDate = route.params?.date ?? today;
  const monthKey = getMonthKey(selectedDate);
  const picker = useDisclosure();
  const legend = useDisclosure();

  const selectDate = useCallback(
    (date) => {
      if (containsDate(COVERED_RANGE, date)) {
        navigation.setParams({ date: date === today ? undefined : date });
      }
    },
    [navigation, today],
  );
  const selectMonth = useCallback(
    (monthIndex) =>
      selectDate(monthIndex === getMonthIndex(today) ? today : `${getMonthKeyAt(monthIndex)}-01`),
    [selectDate, today],
  );

  return (
    <Screen isTab>
      <ScreenHeader
        overline={String(getYear(selectedDate))}
        title={formatMonthTitle(monthKey)}
        titleAction={{
          label: `${formatMonthTitle(monthKey, { withYear: true })}, choisir un autre mois`,
          onPress: picker.open,
        }}
      >
        <IconButton icon={SlidersHorizontal} label="Légende et filtres" onPress={legend.open} />
        <AddEventButton date={selectedDate} />
      </ScreenHeader>
      <DayList date={selectedDate}>
        <WeekdayLabels
          monthKey={monthKey}
          onStep={(step) => selectMonth(getMonthIndex(monthKey) + step)}
        />
        <MonthPager
          selectedDate={selectedDate}
          onSelectDate={selectDate}
          onSelectMonth={selectMonth}
        />
      </DayList>
      {monthKey !== getMonthKey(today) && (
        <View className="absolute bottom-3 right-5">
          <Chip
            label="Aujourd’hui"
            aria-label="Revenir à aujourd’hui"
            icon={Undo2}
            isSelected
            onPress={() => selectDate(today)}
          />
        </View>
      )}
      <MonthPickerSheet {...picker.props} selectedDate={selectedDate} onSelectMonth={selectMonth} />
      <LegendSheet {...legend.props} />
    </Screen>
  );
}
