import { useState } from "react";
import { View } from "react-native";
import { MonthChoiceGrid } from "../../../shared/components/MonthChoiceGrid";
import { Sheet } from "../../../shared/components/Sheet";
import { YearStepper } from "../../../shared/components/YearStepper";
import { formatIsoDate, parseIsoDate } from "../../../shared/lib/civilDate";
import { getMonthIndex } from "../lib/monthGrid";

function MonthPicker({ selectedDate, onSelect }) {
  const selected = parseIsoDate(selectedDate);
  const [year, setYear] = useState(selected.year);
  return (
    <View className="gap-2">
      <YearStepper year={year} onChange={setYear} />
      <MonthChoiceGrid
        month={year === selected.year ? selected.month : null}
        onSelect={(month) => onSelect(getMonthIndex(formatIsoDate(year, month, 1)))}
      />
    </View>
  );
}

export function MonthPickerSheet({ isOpen, onClose, selectedDate, onSelectMonth }) {
  function selectMonth(monthIndex) {
    onSelectMonth(monthIndex);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Aller à un mois">
      <MonthPicker selectedDate={selectedDate} onSelect={selectMonth} />
    </Sheet>
  );
}
