import { View } from "react-native";
import { Badge } from "../../../shared/components/Badge";
import { Typography } from "../../../shared/components/Typography";
import { searchDepartments } from "../../../shared/lib/departmentSearch";
import { findZoneByDepartment, MAINLAND_ZONE_IDS } from "../../../shared/lib/zones";
import { DirectoryScreen } from "../components/DirectoryScreen";

function buildRows(query) {
  return searchDepartments(query).map((department) => ({ key: department.code, ...department }));
}

function Fact({ label, value }) {
  return (
    <Typography variant="caption" color="secondaryText">
      {`${label}\u00a0: `}
      <Typography variant="caption">{value}</Typography>
    </Typography>
  );
}

function renderRow({ code, name, region, prefecture, regionCapital }) {
  const zone = findZoneByDepartment(code);
  return (
    <View accessible className="flex-row gap-3 border-b border-border py-3">
      <View className="h-11 w-11 items-center justify-center rounded-tile bg-accentSubtle">
        <Typography variant="rowTitle" color="accent" maxFontSizeMultiplier={1.2} isTabular>
          {code}
        </Typography>
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Typography variant="rowTitle" className="shrink">
            {name}
          </Typography>
          <Badge
            label={MAINLAND_ZONE_IDS.includes(zone.id) ? zone.name : `Zone ${zone.name}`}
            tone="schoolHoliday"
          />
        </View>
        <Fact label="Préfecture" value={prefecture} />
        <Fact label="Région" value={region} />
        <Fact label="Chef-lieu de région" value={regionCapital} />
      </View>
    </View>
  );
}

export function DepartmentsScreen() {
  return (
    <DirectoryScreen
      title="Départements"
      searchLabel="Numéro, nom, ville ou région"
      buildRows={buildRows}
      renderRow={renderRow}
    />
  );
}
