import { useNavigation } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Typography } from "./Typography";

/**
 * With `overline`, the two-line header of a tab; without, a back button and an optional title.
 * Children are its actions. `titleAction`, `{ label, onPress }`, makes the title a button.
 */
export function ScreenHeader({ overline, title, titleAction, children }) {
  const navigation = useNavigation();
  const isTab = overline !== undefined;
  const titles = (
    <>
      {isTab && (
        <Typography
          variant="caption"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {overline}
        </Typography>
      )}
      <View className="flex-row items-center gap-1.5">
        {title && (
          <Typography
            role="heading"
            variant={isTab ? "title" : "heading"}
            numberOfLines={2}
            className="shrink"
          >
            {title}
          </Typography>
        )}
        {titleAction && <Icon icon={ChevronDown} color="secondaryText" size={18} />}
      </View>
    </>
  );

  return (
    <View
      className={`flex-row items-center gap-1 pr-5 ${isTab ? "pb-3 pl-5 pt-4" : "py-2 pl-1.5"}`}
    >
      {!isTab && (
        <IconButton icon={ChevronLeft} label="Retour" onPress={() => navigation.goBack()} />
      )}
      {titleAction ? (
        <Pressable
          role="button"
          aria-label={titleAction.label}
          onPress={titleAction.onPress}
          className="flex-1 active:opacity-60"
        >
          {titles}
        </Pressable>
      ) : (
        <View className="flex-1">{titles}</View>
      )}
      {children}
    </View>
  );
}
