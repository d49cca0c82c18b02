import { View } from "react-native";
import { ColorDot } from "./ColorDot";
import { Row } from "./Row";
import { Typography } from "./Typography";

/** A setting and its current `value`. It has a chevron when `onPress` opens a picker. */
export function ValueRow({ value, dotColor, onPress, ...rowProps }) {
  return (
    <Row
      {...rowProps}
      onPress={onPress}
      hasChevron={Boolean(onPress)}
      trailing={
        <View className="max-w-[50%] flex-row items-center gap-2">
          {dotColor && <ColorDot color={dotColor} />}
          <Typography
            variant="caption"
            color="secondaryText"
            numberOfLines={2}
            className="shrink text-right"
          >
            {value}
          </Typography>
        </View>
      }
    />
  );
}
