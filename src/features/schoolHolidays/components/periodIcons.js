import Backpack from "lucide-react-native/icons/backpack";
import Drama from "lucide-react-native/icons/drama";
import Flower from "lucide-react-native/icons/flower";
import Leaf from "lucide-react-native/icons/leaf";
import Snowflake from "lucide-react-native/icons/snowflake";
import Sun from "lucide-react-native/icons/sun";
import TreePine from "lucide-react-native/icons/tree-pine";

const ICON_RULES = [
  [/Toussaint/, Leaf],
  [/Noël/, TreePine],
  [/hiver$/, Snowflake],
  [/printemps|Pâques/, Flower],
  [/Carnaval|carême/, Drama],
  [/été|Grandes/, Sun],
];

export function getPeriodIcon(period) {
  return ICON_RULES.find(([pattern]) => pattern.test(period.label))?.[1] ?? Backpack;
}
