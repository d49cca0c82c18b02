import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import { View } from "react-native";
import { Button } from "../../../shared/components/Button";
import { useContactActions } from "../../../shared/hooks/useContactActions";
import { formatGreeting } from "../lib/birthdayTexts";

export function ContactButtons({ person, isBirthdayToday }) {
  const { callContact, messageContact } = useContactActions();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Message"
        icon={MessageCircle}
        variant={isBirthdayToday ? "birthday" : "surface"}
        className="grow"
        onPress={() => messageContact(person, formatGreeting(person))}
      />
      <Button
        label="Appeler"
        icon={Phone}
        variant="surface"
        className="grow"
        onPress={() => callContact(person)}
      />
    </View>
  );
}
