import { View } from "react-native";
import { DateColumn } from "../../../shared/components/DateColumn";
import { useToday } from "../../../shared/hooks/useToday";
import { CalendarItemRow } from "./CalendarItemRow";

export function AgendaRow({ row }) {
  const { item, date, isFirstOfDay, hasDivider } = row;
  const today = useToday();
  return (
    <View className={`flex-row gap-3 ${hasDivider ? "mt-1 border-t border-border pt-1" : ""}`}>
      <View className="w-9 pt-2">
        {isFirstOfDay && <DateColumn date={date} color={date === today ? "accent" : "text"} />}
      </View>
      <View className="flex-1">
        <CalendarItemRow item={item} date={date} />
      </View>
    </View>
  );
}
