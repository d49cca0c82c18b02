import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../../shared/components/Button";
import { IconTile } from "../../../shared/components/IconTile";
import { MascotMessage } from "../../../shared/components/MascotMessage";
import { Row } from "../../../shared/components/Row";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenFooter } from "../../../shared/components/ScreenFooter";
import { usePermission } from "../../../shared/queries/usePermission";

export function PermissionStep({ step, onNext }) {
  const permission = usePermission(step.serviceName);
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestPermission() {
    setIsRequesting(true);
    await permission.request();
    onNext();
  }

  return (
    <>
      <ScreenBody className="justify-center gap-6">
        <MascotMessage pose={step.pose} overline={step.overline} sentence={step.sentence} />
        <View className="gap-3 rounded-card border border-border p-4">
          {step.benefits.map(({ icon, tone, title, subtitle }) => (
            <Row
              key={title}
              leading={<IconTile icon={icon} tone={tone} />}
              title={title}
              titleLines={4}
              subtitle={subtitle}
            />
          ))}
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button label={step.actionLabel} disabled={isRequesting} onPress={requestPermission} />
        <Button label="Plus tard" variant="text" onPress={onNext} />
      </ScreenFooter>
    </>
  );
}
