import { insertSectionRows } from "../../../shared/lib/sectionRows";
import { DirectoryScreen } from "../components/DirectoryScreen";
import { EmergencyTiles } from "../components/EmergencyTiles";
import { UsefulLinkRow } from "../components/UsefulLinkRow";
import { isMainEmergency, searchUsefulLinks } from "../lib/usefulLinks";

function buildRows(query) {
  const links = searchUsefulLinks(query);
  const emergencyLinks = links.filter(isMainEmergency);
  const tileRows =
    emergencyLinks.length > 0
      ? [{ key: "tiles", type: "tiles", group: emergencyLinks[0].group, emergencyLinks }]
      : [];
  const linkRows = links
    .filter((link) => !isMainEmergency(link))
    .map((link) => ({ key: link.id, group: link.group, link }));
  return insertSectionRows([...tileRows, ...linkRows], (row) => row.group);
}

function renderRow(row) {
  return row.type === "tiles" ? (
    <EmergencyTiles links={row.emergencyLinks} />
  ) : (
    <UsefulLinkRow link={row.link} />
  );
}

export function UsefulLinksScreen() {
  return (
    <DirectoryScreen
      title="Numéros et sites utiles"
      searchLabel="Service ou numéro"
      buildRows={buildRows}
      renderRow={renderRow}
    />
  );
}
