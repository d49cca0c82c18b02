import Search from "lucide-react-native/icons/search";
import { useCallback, useMemo } from "react";
import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { IconButton } from "../../../shared/components/IconButton";
import { MascotMessage } from "../../../shared/components/MascotMessage";
import { Screen } from "../../../shared/components/Screen";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionedList } from "../../../shared/components/SectionedList";
import { useIsCompactLayout } from "../../../shared/hooks/useIsCompactLayout";
import { useThemeColors } from "../../../shared/hooks/useTheme";
import { useToday } from "../../../shared/hooks/useToday";
import { getIsoWeek, parseIsoDate } from "../../../shared/lib/civilDate";
import { getDayRange } from "../../../shared/lib/dateRanges";
import { formatDate, formatWeekday } from "../../../shared/lib/frenchDates";
import { capitalizeText } from "../../../shared/lib/frenchText";
import { AddEventButton } from "../../events/components/AddEventButton";
import { getSaintTitle } from "../../saints/lib/saintDays";
import { AddEventRow } from "../components/AddEventRow";
import { CalendarItemRow } from "../components/CalendarItemRow";
import { SourceBanners } from "../components/SourceBanners";
import { UpcomingSection } from "../components/UpcomingSection";
import { useCalendarItems } from "../hooks/useCalendarItems";
import { buildDayRows } from "../lib/calendarItems";
import { composeDaySentence } from "../lib/daySentence";

// React Native cannot dash a border on one side only.
function DashedRule() {
  const colors = useThemeColors();
  return (
    <Svg width="100%" height={24} aria-hidden>
      <Line x1="0" y1="14" x2="100%" y2="14" stroke={colors.border} strokeDasharray="4 3" />
    </Svg>
  );
}

export function TodayScreen({ navigation }) {
  const today = useToday();
  const isCompact = useIsCompactLayout();
  const { items, calendarAccess, contactsAccess } = useCalendarItems(getDayRange(today));
  const rows = useMemo(() => buildDayRows(items), [items]);
  const renderRow = useCallback(
    ({ item }) => <CalendarItemRow item={item} date={today} />,
    [today],
  );
  const { pose, ...sentence } = composeDaySentence(today, items);

  const header = (
    <View>
      <MascotMessage
        pose={pose}
        overline={getSaintTitle(parseIsoDate(today))}
        sentence={sentence}
        onPress={() => navigation.navigate("SaintDetail", { date: today })}
      />
      <DashedRule />
    </View>
  );
  const footer = (
    <View>
      {rows.length === 0 && <AddEventRow date={today} />}
      <SourceBanners
        calendarAccess={calendarAccess}
        contactsAccess={contactsAccess}
        className="mt-2"
      />
      <UpcomingSection today={today} />
    </View>
  );

  return (
    <Screen isTab>
      <ScreenHeader
        overline={`${capitalizeText(formatWeekday(today))} · semaine ${getIsoWeek(today)}`}
        title={formatDate(today, { withYear: !isCompact })}
      >
        <IconButton
          icon={Search}
          label="Rechercher"
          onPress={() => navigation.navigate("Agenda", { focusesSearch: true })}
        />
        <AddEventButton date={today} />
      </ScreenHeader>
      <SectionedList
        rows={rows}
        renderRow={renderRow}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
    </Screen>
  );
}
