import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, View } from "react-native";
import { PickerDialog } from "../../shared/components/PickerDialog";
import { useThemeScheme } from "../../shared/hooks/useTheme";
import { showToast } from "../../shared/stores/toastStore";

const MONDAY = 1;

function AndroidPicker({ mode, value, onConfirm, onDismiss }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss,
      onError: () => {
        showToast("Le sélecteur n’a pas pu s’ouvrir. Réessayez.");
        onDismiss();
      },
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker({ title, mode, value, onConfirm, onDismiss }) {
  const [draftValue, setDraftValue] = useState(value);
  const scheme = useThemeScheme();
  return (
    <PickerDialog title={title} onConfirm={() => onConfirm(draftValue)} onDismiss={onDismiss}>
      <View className="-mx-5 items-center">
        <NativeDateTimePicker
          mode={mode}
          display="spinner"
          locale="fr-FR"
          themeVariant={scheme}
          value={draftValue}
          onValueChange={(_event, date) => setDraftValue(date)}
        />
      </View>
    </PickerDialog>
  );
}

/** A modal picker, open while mounted. `mode` is "date" or "time"; `value` is a Date. */
export function DeviceDateTimePicker(props) {
  return Platform.OS === "android" ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
