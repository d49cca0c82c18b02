import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { Typography } from "./Typography";

const CONTENT_CLASS = "min-h-[60px] flex-1 flex-row items-center gap-3 py-2";

/**
 * A list row. `leading`, `trailing` and `footer` belong to its pressable area; `action` is a
 * separate control beside it, because screen readers cannot reach a control nested in another.
 */
export function Row({
  title,
  titleColor = "text",
  titleLines = 3,
  subtitle,
  footer,
  leading,
  trailing,
  action,
  hasChevron = false,
  onPress,
  ...pressableProps
}) {
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <Typography variant="rowTitle" color={titleColor} numberOfLines={titleLines}>
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography variant="caption" color="secondaryText">
            {subtitle}
          </Typography>
        )}
        {footer}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="secondaryText" size={18} />}
    </>
  );

  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          className={`${CONTENT_CLASS} active:opacity-60`}
          {...pressableProps}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={CONTENT_CLASS}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}
