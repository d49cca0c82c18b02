import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextEntry } from "./TextEntry";

const MAX_QUERY_LENGTH = 100;

export function SearchField({ value, onChangeText, className = "px-5 pb-1", ...entryProps }) {
  return (
    <View className={className}>
      <View className="min-h-[46px] flex-row items-center gap-2 rounded-control bg-groupedBackground pl-3.5">
        <Icon icon={Search} color="secondaryText" size={18} />
        <TextEntry
          role="searchbox"
          value={value}
          onChangeText={onChangeText}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          {...entryProps}
        />
        {value !== "" && (
          <IconButton
            icon={X}
            variant="muted"
            label="Effacer la recherche"
            onPress={() => onChangeText("")}
          />
        )}
      </View>
      {value.length >= MAX_QUERY_LENGTH && (
        <FieldError message={`La recherche est limitée à ${MAX_QUERY_LENGTH} caractères.`} />
      )}
    </View>
  );
}
