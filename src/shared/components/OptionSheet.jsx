import { OptionRow } from "./OptionRow";
import { Sheet } from "./Sheet";

/**
 * A single choice among `options`: `[{ id, label, description, leading }]`. Choosing closes the
 * sheet.
 */
export function OptionSheet({ options, selectedId, onSelect, onClose, children, ...sheetProps }) {
  function selectOption(id) {
    onSelect(id);
    onClose();
  }

  return (
    <Sheet {...sheetProps} onClose={onClose}>
      {options.map(({ id, label, description, leading }) => (
        <OptionRow
          key={id}
          title={label}
          subtitle={description}
          leading={leading}
          isSelected={id === selectedId}
          onPress={() => selectOption(id)}
        />
      ))}
      {children}
    </Sheet>
  );
}
