import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { Icon } from "./Icon";
import { Row } from "./Row";

/** One option of a single choice (role "radio") or of a multiple choice (role "checkbox"). */
export function OptionRow({ isSelected, role = "radio", ...rowProps }) {
  return (
    <Row
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? "accent" : "secondaryText"}
        />
      }
    />
  );
}
