import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../../shared/components/Button";
import { IconButton } from "../../../shared/components/IconButton";
import { MascotMessage } from "../../../shared/components/MascotMessage";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenFooter } from "../../../shared/components/ScreenFooter";
import { ZoneChooser } from "../../../shared/components/ZoneChooser";
import { useBackHandler } from "../../../shared/hooks/useBackHandler";
import { updatePreferences } from "../../../shared/stores/preferencesStore";
import { PermissionStep } from "../components/PermissionStep";
import { PERMISSION_STEPS } from "../components/permissionSteps";

const STEP_COUNT = PERMISSION_STEPS.length + 1;
const ZONE_QUESTION = { before: "Quelle est votre ", emphasis: "zone scolaire", after: "\u00a0?" };

function StepIndicator({ stepIndex, onBack }) {
  return (
    <View className="h-[60px] flex-row items-center px-1.5">
      <View className="w-11">
        {stepIndex > 0 && <IconButton icon={ChevronLeft} label="Retour" onPress={onBack} />}
      </View>
      <View
        accessible
        aria-label={`Étape ${stepIndex + 1} sur ${STEP_COUNT}`}
        className="mr-11 flex-1 flex-row justify-center gap-1.5"
      >
        {Array.from({ length: STEP_COUNT }, (_, index) => (
          <View
            key={index}
            className={`h-[7px] rounded-full ${index === stepIndex ? "w-[22px] bg-accent" : "w-[7px] bg-border"}`}
          />
        ))}
      </View>
    </View>
  );
}

export function OnboardingScreen() {
  const [zone, setZone] = useState(null);
  const [stepIndex, setStepIndex] = useState(0);
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useBackHandler(stepIndex > 0, showPreviousStep);

  function showNextStep() {
    if (stepIndex + 1 < STEP_COUNT) setStepIndex(stepIndex + 1);
    else updatePreferences({ zone, onboarded: true });
  }

  return (
    <Screen>
      <StepIndicator stepIndex={stepIndex} onBack={showPreviousStep} />
      {stepIndex === 0 ? (
        <>
          <ScreenBody className="gap-3">
            <MascotMessage pose="idle" overline="Bienvenue dans Almacoq" sentence={ZONE_QUESTION} />
            <ZoneChooser zoneId={zone} onSelect={setZone} />
          </ScreenBody>
          <ScreenFooter>
            <Button label="Continuer" disabled={zone === null} onPress={showNextStep} />
          </ScreenFooter>
        </>
      ) : (
        <PermissionStep
          key={stepIndex}
          step={PERMISSION_STEPS[stepIndex - 1]}
          onNext={showNextStep}
        />
      )}
    </Screen>
  );
}
