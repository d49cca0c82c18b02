import { useDisclosure } from "../hooks/useDisclosure";
import { OptionSheet } from "./OptionSheet";
import { ValueRow } from "./ValueRow";

/** A row that shows the selected option and opens an OptionSheet. */
export function PickerRow({ title, options, selectedId, onSelect, disabled = false, ...rowProps }) {
  const sheet = useDisclosure();
  const { label } = options.find((option) => option.id === selectedId);
  return (
    <>
      <ValueRow
        {...rowProps}
        title={title}
        value={label}
        onPress={disabled ? undefined : sheet.open}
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
