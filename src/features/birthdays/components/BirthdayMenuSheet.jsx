import { useNavigation } from "@react-navigation/native";
import BellRing from "lucide-react-native/icons/bell-ring";
import EyeOff from "lucide-react-native/icons/eye-off";
import UserPlus from "lucide-react-native/icons/user-plus";
import { IconTile } from "../../../shared/components/IconTile";
import { Row } from "../../../shared/components/Row";
import { Sheet } from "../../../shared/components/Sheet";

const ENTRIES = [
  {
    routeName: "AddBirthday",
    icon: UserPlus,
    title: "Ajouter un anniversaire",
    subtitle: "À un contact qui n’a pas de date",
  },
  {
    routeName: "ReminderSettings",
    icon: BellRing,
    title: "Régler les rappels",
    subtitle: "Heure et délais",
  },
  {
    routeName: "HiddenPeople",
    icon: EyeOff,
    title: "Personnes masquées",
    subtitle: "Les revoir, les rétablir",
  },
];

export function BirthdayMenuSheet({ isOpen, onClose }) {
  const navigation = useNavigation();

  function openRoute(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Anniversaires">
      {ENTRIES.map(({ routeName, icon, title, subtitle }) => (
        <Row
          key={routeName}
          leading={<IconTile icon={icon} />}
          title={title}
          subtitle={subtitle}
          hasChevron
          onPress={() => openRoute(routeName)}
        />
      ))}
    </Sheet>
  );
}
