import { useHaptics } from "../hooks/useHaptics";
import { Row } from "./Row";
import { Toggle } from "./Toggle";

export function ToggleRow({ isOn, onChange, ...rowProps }) {
  const playHaptic = useHaptics();

  function handlePress() {
    playHaptic();
    onChange(!isOn);
  }

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={handlePress}
      trailing={<Toggle isOn={isOn} />}
    />
  );
}
