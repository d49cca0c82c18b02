import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { memo } from "react";
import { View } from "react-native";
import { useReminderSwitch } from "../../../notifications/hooks/useReminderSwitch";
import { DateColumn } from "../../../shared/components/DateColumn";
import { IconButton } from "../../../shared/components/IconButton";
import { Row } from "../../../shared/components/Row";
import { useHaptics } from "../../../shared/hooks/useHaptics";
import { useFeastReminder } from "../hooks/useFeastReminder";
import { useFeastVisibility } from "../hooks/useFeastVisibility";
import { useOpenFeast } from "../hooks/useOpenFeast";
import { FeastBadges } from "./FeastBadges";

function FeastBell({ item, onEditReminder }) {
  const { isOn, setIsOn } = useReminderSwitch(useFeastReminder(item.sourceId));
  const playHaptic = useHaptics();

  async function editReminder() {
    playHaptic();
    if (isOn || (await setIsOn(true))) onEditReminder(item);
  }

  return (
    <IconButton
      icon={isOn ? BellRing : BellOff}
      variant={isOn ? "subtle" : "muted"}
      label={`${isOn ? "Modifier le" : "Ajouter un"} rappel pour ${item.title}`}
      onPress={editReminder}
    />
  );
}

export const FeastListRow = memo(function FeastListRow({ item, onEditReminder }) {
  const openFeast = useOpenFeast();
  const { isVisible, setIsVisible } = useFeastVisibility(item.feast);
  const playHaptic = useHaptics();
  const visibleDateColor = item.isPublicHoliday ? "publicHoliday" : "text";

  function toggleVisibility() {
    playHaptic();
    setIsVisible(!isVisible);
  }

  return (
    <Row
      leading={
        <DateColumn date={item.startDate} color={isVisible ? visibleDateColor : "secondaryText"} />
      }
      title={item.title}
      titleColor={isVisible ? "text" : "secondaryText"}
      subtitle={isVisible ? item.subtitle : "Masquée"}
      footer={
        isVisible &&
        item.isPublicHoliday && (
          <View className="flex-row flex-wrap gap-1 pt-1">
            <FeastBadges item={item} />
          </View>
        )
      }
      onPress={() => openFeast(item)}
      action={
        <View className="-mr-2 flex-row">
          {isVisible && <FeastBell item={item} onEditReminder={onEditReminder} />}
          <IconButton
            role="switch"
            aria-checked={isVisible}
            icon={isVisible ? Eye : EyeOff}
            variant="muted"
            label={`Afficher ${item.title}`}
            onPress={toggleVisibility}
          />
        </View>
      }
    />
  );
});
