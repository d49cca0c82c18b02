import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import { View } from "react-native";
import { Button } from "../../../shared/components/Button";
import { useContactActions } from "../../../shared/hooks/useContactActions";
import { useIsCompactLayout } from "../../../shared/hooks/useIsCompactLayout";
import { formatGreeting } from "../lib/birthdayTexts";

export function ContactButtons({ person, isBirthdayToday }) {
  const { callContact, messageContact } = useContactActions();
  // Without a shared basis, large labels wrap onto two lines instead of breaking.
  const widthClass = useIsCompactLayout() ? "grow" : "flex-1";
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Message"
        icon={MessageCircle}
        variant={isBirthdayToday ? "birthday" : "surface"}
        className={widthClass}
        onPress={() => messageContact(person, formatGreeting(person))}
      />
      <Button
        label="Appeler"
        icon={Phone}
        variant="surface"
        className={widthClass}
        onPress={() => callContact(person)}
      />
    </View>
  );
}
