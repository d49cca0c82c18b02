import { View } from "react-native";
import { Icon } from "./Icon";
import { Typography } from "./Typography";

/**
 * The top of a detail screen: a `picture` or an `icon` in `tone`, the title, and badges as
 * children.
 */
export function DetailHero({ picture, icon, tone, title, subtitle, children }) {
  return (
    <View className="items-center gap-1 pb-5">
      {picture ?? (
        <View className={`h-20 w-20 items-center justify-center rounded-chip bg-${tone}Subtle`}>
          <Icon icon={icon} color={tone} size={36} />
        </View>
      )}
      <Typography role="heading" variant="title" className="mt-2 max-w-full text-center">
        {title}
      </Typography>
      <Typography color="secondaryText" className="text-center">
        {subtitle}
      </Typography>
      {children && <View className="mt-1 flex-row flex-wrap justify-center gap-2">{children}</View>}
    </View>
  );
}
