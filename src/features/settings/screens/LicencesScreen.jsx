import { useState } from "react";
import { Row } from "../../../shared/components/Row";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { Typography } from "../../../shared/components/Typography";
import licences from "../data/licences.json";

function LicenceRow({ names, licence, text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Row
        title={names.join(", ")}
        titleLines={0}
        subtitle={licence}
        hasChevron={!isExpanded}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Typography variant="caption" color="secondaryText" className="pb-4">
          {text}
        </Typography>
      )}
    </>
  );
}

export function LicencesScreen() {
  return (
    <Screen>
      <ScreenHeader title="Licences" />
      <ScreenBody>
        {licences.map((entry) => (
          <LicenceRow key={entry.names[0]} {...entry} />
        ))}
      </ScreenBody>
    </Screen>
  );
}
