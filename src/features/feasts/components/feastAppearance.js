import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Church from "lucide-react-native/icons/church";
import Flag from "lucide-react-native/icons/flag";
import Flame from "lucide-react-native/icons/flame";
import Landmark from "lucide-react-native/icons/landmark";
import MoonStar from "lucide-react-native/icons/moon-star";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Sparkles from "lucide-react-native/icons/sparkles";

export const TRADITION_ICONS = {
  civil: Sparkles,
  catholic: Church,
  orthodox: Flame,
  jewish: ScrollText,
  muslim: MoonStar,
};

const LABEL_ICONS = { Commémoration: Landmark, "Changement d’heure": AlarmClock };

/** Returns the `icon` and `tone` of a feast's CalendarItem. */
export function getFeastAppearance(item) {
  return item.isPublicHoliday
    ? { icon: Flag, tone: "publicHoliday" }
    : {
        icon: LABEL_ICONS[item.feast.label] ?? TRADITION_ICONS[item.feast.tradition],
        tone: "feast",
      };
}
