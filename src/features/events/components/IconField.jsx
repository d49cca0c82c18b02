import { View } from "react-native";
import { FieldError } from "../../../shared/components/FieldError";
import { Icon } from "../../../shared/components/Icon";
import { TextEntry } from "../../../shared/components/TextEntry";

export function IconField({ icon, error, ...entryProps }) {
  return (
    <View className="py-2">
      <View className="flex-row gap-3">
        <View className="h-11 justify-center">
          <Icon icon={icon} color="secondaryText" size={20} />
        </View>
        <TextEntry className="max-h-40 font-app-regular text-body" {...entryProps} />
      </View>
      <FieldError message={error} />
    </View>
  );
}
