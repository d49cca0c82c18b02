import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat";
import { useState } from "react";
import { PickerDialog } from "../../src/shared/components/PickerDialog";
import { TitleField } from "../../src/shared/components/TitleField";

dayjs.extend(customParseFormat);

const FORMATS = { date: "DD/MM/YYYY", time: "HH:mm" };
const LABELS = { date: "JJ/MM/AAAA", time: "HH:MM" };

/** Stands in for the native picker with a text field. */
export function FakeDateTimePicker({ title, mode, value, onConfirm, onDismiss }) {
  const [text, setText] = useState(dayjs(value).format(FORMATS[mode]));
  const parsedValue = dayjs(text, FORMATS[mode], true);

  return (
    <PickerDialog
      title={title}
      canConfirm={parsedValue.isValid()}
      onConfirm={() => onConfirm(parsedValue.toDate())}
      onDismiss={onDismiss}
    >
      <TitleField autoFocus label={LABELS[mode]} value={text} onChangeText={setText} />
    </PickerDialog>
  );
}
