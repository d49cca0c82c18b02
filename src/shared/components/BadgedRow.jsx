import { View } from "react-native";
import { useIsCompactLayout } from "../hooks/useIsCompactLayout";
import { Row } from "./Row";

/** A Row with an optional `badge`, beside its text or below it when room is short. */
export function BadgedRow({ badge, ...rowProps }) {
  const isCompact = useIsCompactLayout();
  if (!isCompact || !badge) return <Row {...rowProps} trailing={badge} />;
  return <Row {...rowProps} footer={<View className="flex-row pt-0.5">{badge}</View>} />;
}
