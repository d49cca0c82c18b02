import { View } from "react-native";
import { useIsCompactLayout } from "../hooks/useIsCompactLayout";
import { ColorDot } from "./ColorDot";
import { Row } from "./Row";
import { Typography } from "./Typography";

/** A setting and its current `value`. It has a chevron when `onPress` opens a picker. */
export function ValueRow({ value, dotColor, onPress, ...rowProps }) {
  const baseProps = { ...rowProps, onPress, hasChevron: Boolean(onPress) };
  if (useIsCompactLayout()) {
    return (
      <Row {...baseProps} subtitle={value} trailing={dotColor && <ColorDot color={dotColor} />} />
    );
  }

  return (
    <Row
      {...baseProps}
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
