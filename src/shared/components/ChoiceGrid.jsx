import { Pressable, View } from "react-native";
import { Typography } from "./Typography";

/** A grid of short `options`, `[{ id, label, accessibilityLabel }]`; `selectedIds` are filled. */
export function ChoiceGrid({ options, selectedIds, onSelect, columnCount, role = "radio" }) {
  // Rounding down keeps the last column from wrapping.
  const cellStyle = { width: `${Math.floor(10_000 / columnCount) / 100}%` };
  return (
    <View className="-mx-0.5 flex-row flex-wrap">
      {options.map(({ id, label, accessibilityLabel }) => {
        const isSelected = selectedIds.includes(id);
        return (
          <Pressable
            key={id}
            role={role}
            aria-checked={isSelected}
            aria-label={accessibilityLabel}
            onPress={() => onSelect(id)}
            className="p-0.5 active:opacity-60"
            style={cellStyle}
          >
            <View
              className={`min-h-11 items-center justify-center rounded-tile ${isSelected ? "bg-accent" : "bg-groupedBackground"}`}
            >
              <Typography
                variant="rowTitle"
                color={isSelected ? "onAccent" : "text"}
                maxFontSizeMultiplier={1.3}
                isTabular
              >
                {label}
              </Typography>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
