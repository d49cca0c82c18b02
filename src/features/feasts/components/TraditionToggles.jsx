import { IconTile } from "../../../shared/components/IconTile";
import { ToggleRow } from "../../../shared/components/ToggleRow";
import { setTraditionHidden, useFeastFilter } from "../hooks/useFeastFilter";
import { TRADITIONS } from "../lib/feastCatalog";
import { TRADITION_ICONS } from "./feastAppearance";

export function TraditionToggles() {
  const { hiddenTraditions } = useFeastFilter();
  return TRADITIONS.map(({ id, label }) => (
    <ToggleRow
      key={id}
      leading={<IconTile icon={TRADITION_ICONS[id]} tone="feast" />}
      title={`Fêtes ${label.toLowerCase()}`}
      isOn={!hiddenTraditions.includes(id)}
      onChange={(isOn) => setTraditionHidden(id, !isOn)}
    />
  ));
}
