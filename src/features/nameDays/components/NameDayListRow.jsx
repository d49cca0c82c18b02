import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Badge } from "../../../shared/components/Badge";
import { ContactAvatar } from "../../../shared/components/ContactAvatar";
import { DateColumn } from "../../../shared/components/DateColumn";
import { Row } from "../../../shared/components/Row";
import { useToday } from "../../../shared/hooks/useToday";
import { formatList } from "../../../shared/lib/frenchText";

/**
 * One day of the table. With `showsPeopleFirst`, its title is the celebrated contacts rather than
 * the names.
 */
export function NameDayListRow({ entry, showsPeopleFirst }) {
  const navigation = useNavigation();
  const today = useToday();
  const { startDate: date, names, people, customEntries } = entry;
  const peopleText = formatList(
    people.map(({ displayName }) => displayName),
    3,
  );

  return (
    <Row
      leading={
        <DateColumn
          hasMonth

          date={date}
          color={date === today ? "accent" : "text"}
        />
      }
      title={showsPeopleFirst ? peopleText : names.join(", ")}
      titleLines={6}
      subtitle={showsPeopleFirst ? undefined : peopleText}
      footer={
        !showsPeopleFirst &&
        customEntries.length > 0 && (
          <View className="flex-row pt-1">
            <Badge label="Votre ajout" tone="nameDay" />
          </View>
        )
      }
      trailing={
        people.length > 0 && (
          <ContactAvatar person={people.find((person) => person.photoContactId) ?? people[0]} />
        )
      }
      onPress={() => navigation.navigate("NameDayDetail", { date })}
    />
  );
}
