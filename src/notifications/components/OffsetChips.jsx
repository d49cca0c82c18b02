import { View } from "react-native";
import { Button } from "../../shared/components/Button";
import { Chip } from "../../shared/components/Chip";
import { ChoiceGrid } from "../../shared/components/ChoiceGrid";
import { Sheet } from "../../shared/components/Sheet";
import { useDisclosure } from "../../shared/hooks/useDisclosure";
import { useHaptics } from "../../shared/hooks/useHaptics";
import { formatOffset, MAX_OFFSET_DAYS, toggleOffset } from "../lib/reminderSettings";

const COMMON_OFFSETS = [0, 1, 7];
const OFFSET_OPTIONS = Array.from({ length: MAX_OFFSET_DAYS }, (_, index) => ({
  id: index + 1,
  label: index + 1,
  accessibilityLabel: formatOffset(index + 1),
}));

export function OffsetChips({ setting, onChange }) {
  const sheet = useDisclosure();
  const playHaptic = useHaptics();
  const visibleOffsets = [...new Set([...COMMON_OFFSETS, ...setting.offsets])].sort(
    (left, right) => left - right,
  );

  function selectOffset(offsetDays) {
    playHaptic();
    onChange(toggleOffset(setting, offsetDays));
  }

  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-2.5 pb-4">
      {visibleOffsets.map((offsetDays) => (
        <Chip
          key={offsetDays}
          role="checkbox"
          label={formatOffset(offsetDays)}
          isSelected={setting.offsets.includes(offsetDays)}
          onPress={() => selectOffset(offsetDays)}
        />
      ))}
      <Chip label="Autre…" onPress={sheet.open} />
      <Sheet
        {...sheet.props}
        title={"Combien de jours avant\u00a0?"}
        subtitle="Vous pouvez en choisir plusieurs."
      >
        <ChoiceGrid
          role="checkbox"
          options={OFFSET_OPTIONS}
          selectedIds={setting.offsets}
          onSelect={selectOffset}
          columnCount={6}
        />
        <Button label="Terminé" className="mt-4" onPress={sheet.props.onClose} />
      </Sheet>
    </View>
  );
}
