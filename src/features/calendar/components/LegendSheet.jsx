import { View } from "react-native";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { Sheet } from "../../../shared/components/Sheet";
import { ToggleRow } from "../../../shared/components/ToggleRow";
import { setMembership } from "../../../shared/lib/collections";
import { updatePreferences, usePreferencesStore } from "../../../shared/stores/preferencesStore";
import { CalendarToggles } from "../../events/components/CalendarToggles";
import { KIND_COLORS } from "./monthGridStyles";

const LEGEND_ENTRIES = [
  { kind: "feast", title: "Fêtes", subtitle: "Les jours fériés sont en rouge" },
  { kind: "schoolHoliday", title: "Vacances scolaires" },
  { kind: "birthday", title: "Anniversaires" },
  { kind: "nameDay", title: "Fêtes de vos proches" },
  { kind: "event", title: "Événements" },
];

function LegendMark({ kind }) {
  const markClass =
    kind === "schoolHoliday"
      ? "h-3.5 w-6 border border-schoolHoliday/30 bg-schoolHolidaySubtle"
      : `h-2.5 w-2.5 bg-${KIND_COLORS[kind]}`;
  return (
    <View className="w-6 items-center">
      <View className={`rounded-full ${markClass}`} />
    </View>
  );
}

export function LegendSheet(sheetProps) {
  const hiddenKinds = usePreferencesStore((state) => state.hiddenItemKinds);
  return (
    <Sheet {...sheetProps} title="Afficher dans le mois">
      {LEGEND_ENTRIES.map(({ kind, title, subtitle }) => (
        <ToggleRow
          key={kind}
          leading={<LegendMark kind={kind} />}
          title={title}
          subtitle={subtitle}
          isOn={!hiddenKinds.includes(kind)}
          onChange={(isOn) =>
            updatePreferences({ hiddenItemKinds: setMembership(hiddenKinds, kind, !isOn) })
          }
        />
      ))}
      <SectionTitle>Calendriers du téléphone</SectionTitle>
      <CalendarToggles />
    </Sheet>
  );
}
