import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { ZoneChooser } from "../../../shared/components/ZoneChooser";
import { updatePreferences, usePreferencesStore } from "../../../shared/stores/preferencesStore";

export function ZoneSettingsScreen({ navigation }) {
  const currentZone = usePreferencesStore((state) => state.zone);

  function selectZone(zone) {
    updatePreferences({ zone });
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title="Zone scolaire" />
      <ScreenBody>
        <ZoneChooser zoneId={currentZone} onSelect={selectZone} />
      </ScreenBody>
    </Screen>
  );
}
