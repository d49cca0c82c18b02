import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat";
import { useState } from "react";
import { Button } from "../../src/shared/components/Button";
import { DialogFrame } from "../../src/shared/components/DialogFrame";
import { TitleField } from "../../src/shared/components/TitleField";

dayjs.extend(customParseFormat);

const FORMATS = { date: "DD/MM/YYYY", time: "HH:mm" };
const LABELS = { date: "JJ/MM/AAAA", time: "HH:MM" };

/** Stands in for the native picker with a text field. */
export function FakeDateTimePicker({ title, mode, value, onConfirm, onDismiss }) {
  const [text, setText] = useState(dayjs(value).format(FORMATS[mode]));
  const parsedValue = dayjs(text, FORMATS[mode], true);

  return (
    <DialogFrame title={title} onClose={onDismiss}>
      <TitleField autoFocus label={LABELS[mode]} value={text} onChangeText={setText} />
      <Button
        label="Valider"
        disabled={!parsedValue.isValid()}
        onPress={() => onConfirm(parsedValue.toDate())}
      />
      <Button label="Annuler" variant="neutral" onPress={onDismiss} />
    </DialogFrame>
  );
}
