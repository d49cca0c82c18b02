import Backpack from "lucide-react-native/icons/backpack";
import Church from "lucide-react-native/icons/church";
import Flag from "lucide-react-native/icons/flag";
import Flower2 from "lucide-react-native/icons/flower-2";
import Globe from "lucide-react-native/icons/globe";
import MapIcon from "lucide-react-native/icons/map";
import Phone from "lucide-react-native/icons/phone";
import Settings from "lucide-react-native/icons/settings";
import { Pressable, View } from "react-native";
import { Card } from "../../../shared/components/Card";
import { IconTile } from "../../../shared/components/IconTile";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { Typography } from "../../../shared/components/Typography";
import { useToday } from "../../../shared/hooks/useToday";
import { getZoneName } from "../../../shared/lib/zones";
import { useFeastFilter } from "../../feasts/hooks/useFeastFilter";
import { LinkRow } from "../components/LinkRow";
import { getHubSubtitles } from "../lib/hubSubtitles";

const TILES = [
  { routeName: "Feasts", title: "Fêtes et fériés", icon: Flag, tone: "publicHoliday" },
  {
    routeName: "SchoolHolidays",
    title: "Vacances scolaires",
    icon: Backpack,
    tone: "schoolHoliday",
  },
  { routeName: "NameDays", title: "Prénoms", icon: Flower2, tone: "nameDay" },
  { routeName: "Saints", title: "Saints", icon: Church, tone: "feast" },
];

export function MoreScreen({ navigation }) {
  const feastFilter = useFeastFilter();
  const subtitles = getHubSubtitles(useToday(), feastFilter);

  return (
    <Screen isTab background="groupedBackground">
      <ScreenHeader overline={getZoneName(feastFilter.zone)} title="Plus" />
      <ScreenBody>
        <View className="flex-row flex-wrap gap-2.5">
          {TILES.map(({ routeName, title, icon, tone }) => (
            <Pressable
              key={routeName}
              role="button"
              onPress={() => navigation.navigate(routeName)}
              className="grow basis-2/5 gap-0.5 rounded-card bg-surface p-4 pr-3 active:opacity-60"
            >
              <IconTile icon={icon} tone={tone} />
              <Typography variant="rowTitle" maxFontSizeMultiplier={1.5} className="mt-4">
                {title}
              </Typography>
              <Typography variant="caption" color="secondaryText" maxFontSizeMultiplier={1.5}>
                {subtitles[routeName]}
              </Typography>
            </Pressable>
          ))}
        </View>
        <SectionTitle>Pratique</SectionTitle>
        <Card>
          <LinkRow
            routeName="Departments"
            icon={MapIcon}
            title="Départements"
            subtitle="Région, préfecture, chef-lieu"
          />
          <LinkRow routeName="DialCodes" icon={Globe} title="Indicatifs" subtitle="Tous les pays" />
          <LinkRow
            routeName="UsefulLinks"
            icon={Phone}
            title="Numéros et sites utiles"
            subtitle="Urgences, santé, démarches"
          />
        </Card>
        <Card className="mt-2.5 px-4 py-1">
          <LinkRow
            routeName="Settings"
            icon={Settings}
            title="Réglages"
            subtitle="Zone, rappels, apparence"
          />
        </Card>
      </ScreenBody>
    </Screen>
  );
}
