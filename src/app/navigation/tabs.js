import Cake from "lucide-react-native/icons/cake";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import List from "lucide-react-native/icons/list";
import Sun from "lucide-react-native/icons/sun";
import { BirthdaysScreen } from "../../features/birthdays/screens/BirthdaysScreen";
import { AgendaScreen } from "../../features/calendar/screens/AgendaScreen";
import { MonthScreen } from "../../features/calendar/screens/MonthScreen";
import { TodayScreen } from "../../features/calendar/screens/TodayScreen";
import { MoreScreen } from "../../features/settings/screens/MoreScreen";

export const TABS = [
  { name: "Today", label: "Aujourd’hui", icon: Sun, component: TodayScreen },
  { name: "Month", label: "Mois", icon: CalendarDays, component: MonthScreen },
  { name: "Agenda", label: "Agenda", icon: List, component: AgendaScreen },
  { name: "Birthdays", label: "Anniversaires", icon: Cake, component: BirthdaysScreen },
  { name: "More", label: "Plus", icon: LayoutGrid, component: MoreScreen },
];
