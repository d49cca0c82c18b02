import { useNavigation } from "@react-navigation/native";
import Backpack from "lucide-react-native/icons/backpack";
import Flag from "lucide-react-native/icons/flag";
import { Pressable, View } from "react-native";
import { Figure } from "../../../shared/components/Figure";
import { Icon } from "../../../shared/components/Icon";
import { Typography } from "../../../shared/components/Typography";
import { countDaysBetween } from "../../../shared/lib/civilDate";
import { pluralizeWord } from "../../../shared/lib/frenchText";
import { useOpenFeast } from "../../feasts/hooks/useOpenFeast";
import { findNextPeriod } from "../../schoolHolidays/lib/schoolHolidayPeriods";
import { PROVISIONAL_LABEL, UNAVAILABLE_LABEL } from "../../schoolHolidays/lib/schoolHolidayTexts";

function CountdownCard({ overline, title, note, dayCount, icon, isFilled = false, onPress }) {
  const color = isFilled ? "onBrand" : "text";
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`min-h-[124px] flex-1 justify-between gap-2 overflow-hidden rounded-card border p-4 active:opacity-60 ${isFilled ? "border-brand bg-brand" : "border-border bg-surface"}`}
    >
      {dayCount !== undefined && (
        <View
          className={`absolute -bottom-1 right-1 rotate-12 ${isFilled ? "opacity-20" : "opacity-10"}`}
        >
          <Icon icon={icon} color={color} size={68} strokeWidth={1.5} />
        </View>
      )}
      <View>
        <Typography
          variant="caption"
          color={isFilled ? "onBrand" : "secondaryText"}
          maxFontSizeMultiplier={1.4}
        >
          {overline}
        </Typography>
        <Typography variant="rowTitle" color={color} maxFontSizeMultiplier={1.4}>
          {title}
        </Typography>
        {note && (
          <Typography variant="label" color="nameDay" maxFontSizeMultiplier={1.4}>
            {note}
          </Typography>
        )}
      </View>
      {dayCount !== undefined && (
        <Figure value={dayCount} unit={pluralizeWord(dayCount, "jour")} color={color} />
      )}
    </Pressable>
  );
}

/**
 * The days left until `publicHoliday` (a CalendarItem, if any is visible) and until the next break
 * of `zone`.
 */
export function CountdownCards({ today, zone, publicHoliday }) {
  const navigation = useNavigation();
  const openFeast = useOpenFeast();
  const period = findNextPeriod(zone, today);

  return (
    <View className="flex-row gap-2.5">
      {publicHoliday && (
        <CountdownCard
          isFilled
          icon={Flag}
          overline="Prochain jour férié"
          title={publicHoliday.title}
          dayCount={countDaysBetween(today, publicHoliday.startDate)}
          onPress={() => openFeast(publicHoliday)}
        />
      )}
      <CountdownCard
        icon={Backpack}
        overline="Prochaines vacances"
        title={period?.label ?? UNAVAILABLE_LABEL}
        note={period?.isProvisional && PROVISIONAL_LABEL}
        dayCount={period ? countDaysBetween(today, period.startDate) : undefined}
        onPress={() =>
          period
            ? navigation.navigate("SchoolPeriodDetail", { periodId: period.id })
            : navigation.navigate("SchoolHolidays")
        }
      />
    </View>
  );
}
