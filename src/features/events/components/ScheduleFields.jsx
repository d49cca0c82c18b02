import { useState } from "react";
import { Keyboard, View } from "react-native";
import { Card } from "../../../shared/components/Card";
import { Chip } from "../../../shared/components/Chip";
import { FieldError } from "../../../shared/components/FieldError";
import { ToggleRow } from "../../../shared/components/ToggleRow";
import { Typography } from "../../../shared/components/Typography";
import { useServices } from "../../../shared/hooks/useServices";
import { useToday } from "../../../shared/hooks/useToday";
import { getLocalDate, getYear } from "../../../shared/lib/civilDate";
import { formatShortDate, formatTime } from "../../../shared/lib/frenchDates";
import { applyPickedValue, moveDraftStart, setDraftAllDay } from "../lib/eventDraft";

const MODE_LABELS = { date: "Date", time: "Heure" };

function InstantField({ label, instant, hasTime, error, onChange }) {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [pickerMode, setPickerMode] = useState(null);
  const date = getLocalDate(instant);
  const texts = {
    date: formatShortDate(date, { withYear: getYear(date) !== getYear(today) }),
    time: formatTime(instant),
  };
  const getTitle = (mode) => `${MODE_LABELS[mode]} de ${label.toLowerCase()}`;

  function openPicker(mode) {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  function confirmValue(pickedValue) {
    setPickerMode(null);
    onChange(applyPickedValue(instant, pickerMode, pickedValue));
  }

  return (
    <View>
      <View className="min-h-[60px] flex-row flex-wrap items-center justify-between gap-2 py-2">
        <Typography variant="rowTitle">{label}</Typography>
        <View className="shrink flex-row flex-wrap gap-1.5">
          {(hasTime ? ["date", "time"] : ["date"]).map((mode) => (
            <Chip
              key={mode}
              label={texts[mode]}
              aria-label={`${getTitle(mode)}\u00a0: ${texts[mode]}`}
              onPress={() => openPicker(mode)}
            />
          ))}
        </View>
      </View>
      <FieldError message={error} />
      {pickerMode && (
        <DateTimePicker
          title={getTitle(pickerMode)}
          mode={pickerMode}
          value={instant}
          onConfirm={confirmValue}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}

export function ScheduleFields({ draft, errors, onChange }) {
  return (
    <Card>
      <ToggleRow
        title="Toute la journée"
        isOn={draft.allDay}
        onChange={(allDay) => onChange(setDraftAllDay(draft, allDay))}
      />
      <InstantField
        label="Début"
        instant={draft.start}
        hasTime={!draft.allDay}
        error={errors.start}
        onChange={(start) => onChange(moveDraftStart(draft, start))}
      />
      <InstantField
        label="Fin"
        instant={draft.end}
        hasTime={!draft.allDay}
        error={errors.end}
        onChange={(end) => onChange({ ...draft, end })}
      />
    </Card>
  );
}
