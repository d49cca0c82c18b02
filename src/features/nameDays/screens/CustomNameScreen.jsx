import { useState } from "react";
import { Button } from "../../../shared/components/Button";
import { Card } from "../../../shared/components/Card";
import { ChoiceGrid } from "../../../shared/components/ChoiceGrid";
import { MonthChoiceGrid } from "../../../shared/components/MonthChoiceGrid";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenFooter } from "../../../shared/components/ScreenFooter";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { TitleField } from "../../../shared/components/TitleField";
import { useFormExit } from "../../../shared/hooks/useFormExit";
import { useToday } from "../../../shared/hooks/useToday";
import { getDaysInMonth, parseIsoDate } from "../../../shared/lib/civilDate";
import { formatMonthDay } from "../../../shared/lib/frenchDates";
import { showToast } from "../../../shared/stores/toastStore";
import {
  createCustomNameDay,
  findCustomNameError,
  MAX_NAME_LENGTH,
  NAME_LIMIT_MESSAGE,
} from "../lib/customNameValidation";
import { saveCustomNameDay, useCustomNameDays } from "../stores/customNameStore";

const LEAP_YEAR = 2000;

export function CustomNameScreen({ route }) {
  const today = useToday();
  const customNameDays = useCustomNameDays();
  const initialDate = parseIsoDate(route.params?.date ?? today);
  const initialName = route.params?.firstName ?? "";
  const [firstName, setFirstName] = useState(initialName);
  const [month, setMonth] = useState(initialDate.month);
  const [chosenDay, setChosenDay] = useState(initialDate.day);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { isFinished, finish } = useFormExit(firstName.trim() !== initialName);

  const dayCount = getDaysInMonth(LEAP_YEAR, month);
  const day = Math.min(chosenDay, dayCount);
  const dayOptions = Array.from({ length: dayCount }, (_, index) => ({
    id: index + 1,
    label: String(index + 1),
  }));
  const entry = createCustomNameDay({ firstName, month, day });
  const error = isFinished ? null : findCustomNameError(entry, customNameDays);
  const limitMessage = firstName.length > MAX_NAME_LENGTH ? NAME_LIMIT_MESSAGE : null;

  function submitName() {
    setHasSubmitted(true);
    if (error || isFinished) return;
    saveCustomNameDay(entry);
    showToast(`Prénom ajouté\u00a0: ${entry.firstName}, le ${formatMonthDay(entry)}`);
    finish();
  }

  return (
    <Screen background="groupedBackground">
      <ScreenHeader title="Nouveau prénom" />
      <ScreenBody>
        <TitleField
          label="Prénom"
          value={firstName}
          onChangeText={setFirstName}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={initialName === ""}
          error={hasSubmitted ? error : limitMessage}
        />
        <SectionTitle>Mois</SectionTitle>
        <Card className="p-3">
          <MonthChoiceGrid month={month} onSelect={setMonth} />
        </Card>
        <SectionTitle>Jour</SectionTitle>
        <Card className="p-3">
          <ChoiceGrid
            options={dayOptions}
            selectedIds={[day]}
            onSelect={setChosenDay}
            columnCount={6}
          />
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <Button label={`Fêter le ${formatMonthDay(entry)}`} onPress={submitName} />
      </ScreenFooter>
    </Screen>
  );
}
