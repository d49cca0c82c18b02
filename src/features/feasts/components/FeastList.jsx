import { useCallback, useState } from "react";
import { View } from "react-native";
import { Button } from "../../../shared/components/Button";
import { SectionedList } from "../../../shared/components/SectionedList";
import { useToday } from "../../../shared/hooks/useToday";
import { formatCount } from "../../../shared/lib/frenchText";
import { insertMonthRows } from "../../../shared/lib/sectionRows";
import { FeastListRow } from "./FeastListRow";

/** The `items` of `year`, from the next feast; a button reveals those that have passed. */
export function FeastList({ items, year, onEditReminder }) {
  const today = useToday();
  const [showsPast, setShowsPast] = useState(false);
  const nextIndex = items.findIndex((item) => item.endDate > today);
  const pastCount = showsPast ? 0 : Math.max(0, nextIndex);
  const renderRow = useCallback(
    (item) => <FeastListRow item={item} onEditReminder={onEditReminder} />,
    [onEditReminder],
  );

  const header = (
    <View>
      {pastCount > 0 && (
        <Button
          label={`Voir ${formatCount(pastCount, "fête passée", "fêtes passées")}`}
          variant="text"
          className="-mb-3"
          onPress={() => setShowsPast(true)}
        />
      )}
    </View>
  );
  return (
    <SectionedList
      rows={insertMonthRows(items.slice(pastCount), year)}
      renderRow={renderRow}
      ListHeaderComponent={header}
    />
  );
}
