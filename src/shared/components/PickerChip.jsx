import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useDisclosure } from "../hooks/useDisclosure";
import { Chip } from "./Chip";
import { OptionSheet } from "./OptionSheet";

/** A chip that shows the selected option and opens an OptionSheet. */
export function PickerChip({ title, options, selectedId, onSelect, isSelected }) {
  const sheet = useDisclosure();
  const { label } = options.find((option) => option.id === selectedId);
  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}\u00a0: ${label}`}
        trailingIcon={ChevronDown}
        isSelected={isSelected}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={title}
        options={options}
        selectedId={selectedId}
        onSelect={onSelect}
      />
    </>
  );
}
