import Globe from "lucide-react-native/icons/globe";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import { View } from "react-native";
import { IconButton } from "../../../shared/components/IconButton";
import { IconTile } from "../../../shared/components/IconTile";
import { Row } from "../../../shared/components/Row";
import { Typography } from "../../../shared/components/Typography";
import { usePhoneActions } from "../../../shared/hooks/usePhoneActions";
import { joinDetails } from "../../../shared/lib/frenchText";
import { formatHost, formatPhoneNumber, getCostLabel } from "../lib/usefulLinks";

export function UsefulLinkRow({ link }) {
  const { callNumber, composeSms, openWebsite } = usePhoneActions();
  const { label, url, channel, cost, group } = link;

  if (channel === "web") {
    return (
      <Row
        role="link"
        leading={<IconTile icon={Globe} />}
        title={label}
        titleLines={4}
        subtitle={formatHost(url)}
        onPress={() => openWebsite(url)}
      />
    );
  }

  const phoneNumber = formatPhoneNumber(link.phone);
  const isSms = channel === "sms";
  const tone = group === "Urgences" ? "publicHoliday" : "accent";
  return (
    <Row
      leading={<IconTile icon={isSms ? MessageCircle : Phone} tone={tone} />}
      title={label}
      titleLines={5}
      footer={
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Typography variant="subheading" color={tone} isTabular>
            {phoneNumber}
          </Typography>
          <Typography
            variant="caption"
            color={cost === "premium-rate" ? "publicHoliday" : "secondaryText"}
          >
            {joinDetails(isSms && "Par SMS", getCostLabel(link))}
          </Typography>
        </View>
      }
      action={
        url && (
          <IconButton
            role="link"
            icon={Globe}
            variant="muted"
            label={`Site ${formatHost(url)}`}
            onPress={() => openWebsite(url)}
          />
        )
      }
      onPress={() => (isSms ? composeSms(phoneNumber) : callNumber(phoneNumber))}
    />
  );
}
