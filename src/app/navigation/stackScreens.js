import { AddBirthdayScreen } from "../../features/birthdays/screens/AddBirthdayScreen";
import { BirthdayDetailScreen } from "../../features/birthdays/screens/BirthdayDetailScreen";
import { HiddenPeopleScreen } from "../../features/birthdays/screens/HiddenPeopleScreen";
import { DepartmentsScreen } from "../../features/directory/screens/DepartmentsScreen";
import { DialCodesScreen } from "../../features/directory/screens/DialCodesScreen";
import { UsefulLinksScreen } from "../../features/directory/screens/UsefulLinksScreen";
import { EventDetailScreen } from "../../features/events/screens/EventDetailScreen";
import { EventEditorScreen } from "../../features/events/screens/EventEditorScreen";
import { ExportsScreen } from "../../features/export/screens/ExportsScreen";
import { EncyclopediaScreen } from "../../features/feasts/screens/EncyclopediaScreen";
import { FeastDetailScreen } from "../../features/feasts/screens/FeastDetailScreen";
import { FeastsScreen } from "../../features/feasts/screens/FeastsScreen";
import { HiddenFeastsScreen } from "../../features/feasts/screens/HiddenFeastsScreen";
import { CustomNameScreen } from "../../features/nameDays/screens/CustomNameScreen";
import { NameDayDetailScreen } from "../../features/nameDays/screens/NameDayDetailScreen";
import { NameDaysScreen } from "../../features/nameDays/screens/NameDaysScreen";
import { SaintDetailScreen } from "../../features/saints/screens/SaintDetailScreen";
import { SaintsScreen } from "../../features/saints/screens/SaintsScreen";
import { SchoolHolidaysScreen } from "../../features/schoolHolidays/screens/SchoolHolidaysScreen";
import { SchoolPeriodDetailScreen } from "../../features/schoolHolidays/screens/SchoolPeriodDetailScreen";
import { AboutScreen } from "../../features/settings/screens/AboutScreen";
import { CalendarSettingsScreen } from "../../features/settings/screens/CalendarSettingsScreen";
import { LicencesScreen } from "../../features/settings/screens/LicencesScreen";
import { ReminderSettingsScreen } from "../../features/settings/screens/ReminderSettingsScreen";
import { SettingsScreen } from "../../features/settings/screens/SettingsScreen";
import { ZoneSettingsScreen } from "../../features/settings/screens/ZoneSettingsScreen";
import { TabNavigator } from "./TabNavigator";

/** The screens of the root stack, by route name. The first one is the initial route. */
export const STACK_SCREENS = {
  Tabs: TabNavigator,
  About: AboutScreen,
  AddBirthday: AddBirthdayScreen,
  BirthdayDetail: BirthdayDetailScreen,
  CalendarSettings: CalendarSettingsScreen,
  CustomName: CustomNameScreen,
  Departments: DepartmentsScreen,
  DialCodes: DialCodesScreen,
  Encyclopedia: EncyclopediaScreen,
  EventDetail: EventDetailScreen,
  EventEditor: EventEditorScreen,
  Exports: ExportsScreen,
  FeastDetail: FeastDetailScreen,
  Feasts: FeastsScreen,
  HiddenFeasts: HiddenFeastsScreen,
  HiddenPeople: HiddenPeopleScreen,
  Licences: LicencesScreen,
  NameDayDetail: NameDayDetailScreen,
  NameDays: NameDaysScreen,
  ReminderSettings: ReminderSettingsScreen,
  SaintDetail: SaintDetailScreen,
  Saints: SaintsScreen,
  SchoolHolidays: SchoolHolidaysScreen,
  SchoolPeriodDetail: SchoolPeriodDetailScreen,
  Settings: SettingsScreen,
  UsefulLinks: UsefulLinksScreen,
  ZoneSettings: ZoneSettingsScreen,
};
