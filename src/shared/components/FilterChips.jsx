import { Chip } from "./Chip";

/** A single choice among `filters`: `[{ id, label }]`. */
export function FilterChips({ filters, selectedId, onSelect }) {
  return filters.map(({ id, label }) => (
    <Chip
      key={id}
      role="radio"
      label={label}
      isSelected={id === selectedId}
      onPress={() => onSelect(id)}
    />
  ));
}
