import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import { IconButton } from "../../shared/components/IconButton";
import { useHaptics } from "../../shared/hooks/useHaptics";
import { useReminderSwitch } from "../hooks/useReminderSwitch";

/** Switches `reminder` (`{ setting, save }`) on or off. `name` is what it is about. */
export function ReminderBell({ name, reminder }) {
  const { isOn, setIsOn } = useReminderSwitch(reminder);
  const playHaptic = useHaptics();

  function toggleReminder() {
    playHaptic();
    setIsOn(!isOn);
  }

  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      label={`Rappel pour ${name}`}
      icon={isOn ? BellRing : BellOff}
      variant={isOn ? "subtle" : "muted"}
      onPress={toggleReminder}
    />
  );
}
