import { useNavigation } from "@react-navigation/native";
import Flower2 from "lucide-react-native/icons/flower-2";
import { Card } from "../../../shared/components/Card";
import { IconTile } from "../../../shared/components/IconTile";
import { Row } from "../../../shared/components/Row";
import { useToday } from "../../../shared/hooks/useToday";
import { getNextObservedDate } from "../../../shared/lib/civilDate";
import { formatMonthDay } from "../../../shared/lib/frenchDates";
import { joinDetails } from "../../../shared/lib/frenchText";
import { findNameDays } from "../../nameDays/lib/nameMatching";
import { useCustomNameDays } from "../../nameDays/stores/customNameStore";
import { getSaintTitle } from "../../saints/lib/saintDays";

export function PersonNameDays({ person }) {
  const navigation = useNavigation();
  const today = useToday();
  const nameDays = findNameDays(person.firstName, useCustomNameDays());
  if (person.isCompany || person.firstName === "") return null;
  const rowProps = {
    leading: <IconTile icon={Flower2} tone="nameDay" />,
    title: "Sa fête",
    hasChevron: true,
  };

  return (
    <Card className="mt-2.5 px-4 py-1">
      {nameDays.map((monthDay) => (
        <Row
          {...rowProps}
          key={formatMonthDay(monthDay)}
          subtitle={joinDetails(formatMonthDay(monthDay), getSaintTitle(monthDay))}
          onPress={() =>
            navigation.navigate("NameDayDetail", { date: getNextObservedDate(monthDay, today) })
          }
        />
      ))}
      {nameDays.length === 0 && (
        <Row
          {...rowProps}
          subtitle="Aucune date connue. Choisissez-en une."
          onPress={() => navigation.navigate("CustomName", { firstName: person.firstName })}
        />
      )}
    </Card>
  );
}
