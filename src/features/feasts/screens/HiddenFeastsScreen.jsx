import { Card } from "../../../shared/components/Card";
import { Chip } from "../../../shared/components/Chip";
import { Row } from "../../../shared/components/Row";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SectionTitle } from "../../../shared/components/SectionTitle";
import { TraditionToggles } from "../components/TraditionToggles";
import { setFeastHidden, useFeastFilter } from "../hooks/useFeastFilter";
import { findFeast, getFeastLabel } from "../lib/feastCatalog";

export function HiddenFeastsScreen({ navigation }) {
  const hiddenFeasts = useFeastFilter().hiddenFeastIds.map(findFeast).filter(Boolean);

  return (
    <Screen background="groupedBackground">
      <ScreenHeader title="Fêtes masquées" />
      <ScreenBody>
        <SectionTitle>Traditions affichées</SectionTitle>
        <Card>
          <TraditionToggles />
        </Card>
        <SectionTitle>Masquées une à une</SectionTitle>
        <Card>
          {hiddenFeasts.map((feast) => (
            <Row
              key={feast.id}
              title={feast.nameFr}
              subtitle={getFeastLabel(feast)}
              action={
                <Chip
                  label="Rétablir"
                  aria-label={`Rétablir ${feast.nameFr}`}
                  onPress={() => setFeastHidden(feast.id, false)}
                />
              }
            />
          ))}
          {hiddenFeasts.length === 0 && (
            <Row
              title="Aucune fête masquée"
              subtitle="Choisissez-les dans la liste des fêtes."
              hasChevron
              onPress={() => navigation.navigate("Feasts")}
            />
          )}
        </Card>
      </ScreenBody>
    </Screen>
  );
}
