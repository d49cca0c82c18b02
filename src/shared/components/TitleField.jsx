import { useState } from "react";
import { View } from "react-native";
import { FieldError } from "./FieldError";
import { TextEntry } from "./TextEntry";

/** The main field of a form, with its error below it. */
export function TitleField({ error, ...entryProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorder = isFocused ? "border-accent" : "border-surface";
  return (
    <View>
      <View
        className={`flex-row rounded-card border bg-surface px-4 py-2 ${error ? "border-publicHoliday" : idleBorder}`}
      >
        <TextEntry
          className="font-app-bold text-heading"
          returnKeyType="done"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...entryProps}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
