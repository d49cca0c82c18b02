import CircleCheck from "lucide-react-native/icons/circle-check";
import { Pressable, View } from "react-native";
import { useSearchQuery } from "../hooks/useSearchQuery";
import { MAINLAND_ZONE_IDS, ZONES } from "../lib/zones";
import { searchZones } from "../lib/zoneSearch";
import { FilterChips } from "./FilterChips";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { SearchField } from "./SearchField";
import { SectionTitle } from "./SectionTitle";
import { Typography } from "./Typography";

const MAINLAND_RESULTS = ZONES.filter(({ id }) => MAINLAND_ZONE_IDS.includes(id)).map((zone) => ({
  zone,
  reason: `${zone.academies
    .slice(0, 4)
    .map(({ name }) => name)
    .join(", ")}…`,
}));
const OTHER_ZONE_FILTERS = ZONES.filter(({ id }) => !MAINLAND_ZONE_IDS.includes(id)).map(
  ({ id, name }) => ({ id, label: name }),
);

function ZoneCard({ name, description, isSelected, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-[68px] flex-row items-center gap-3 rounded-control border px-4 py-3 active:opacity-60 ${isSelected ? "border-accent bg-accentSubtle" : "border-border bg-surface"}`}
    >
      <View className="flex-1 gap-0.5">
        <Typography variant="rowTitle">{name}</Typography>
        {description !== "" && (
          <Typography variant="caption" color="secondaryText">
            {description}
          </Typography>
        )}
      </View>
      {isSelected && <Icon icon={CircleCheck} color="accent" />}
    </Pressable>
  );
}

/** The 13 school zones, with a search by department or academy. */
export function ZoneChooser({ zoneId, onSelect }) {
  const { query, fieldProps } = useSearchQuery();
  const results = query === "" ? MAINLAND_RESULTS : searchZones(query);

  return (
    <View>
      <SearchField label="Département ou académie" className="pb-3" {...fieldProps} />
      <View className="gap-2">
        {results.map(({ zone, reason }) => (
          <ZoneCard
            key={zone.id}
            name={zone.name}
            description={reason}
            isSelected={zone.id === zoneId}
            onPress={() => onSelect(zone.id)}
          />
        ))}
      </View>
      {results.length === 0 && (
        <Row
          title="Aucun résultat"
          subtitle="Essayez le numéro de votre département, comme 44 ou 2A."
        />
      )}
      {query === "" && (
        <>
          <SectionTitle>Corse et outre-mer</SectionTitle>
          <View className="flex-row flex-wrap gap-x-1.5 gap-y-2.5">
            <FilterChips filters={OTHER_ZONE_FILTERS} selectedId={zoneId} onSelect={onSelect} />
          </View>
        </>
      )}
    </View>
  );
}
