import Phone from "lucide-react-native/icons/phone";
import { Pressable, View } from "react-native";
import { Icon } from "../../../shared/components/Icon";
import { Typography } from "../../../shared/components/Typography";
import { usePhoneActions } from "../../../shared/hooks/usePhoneActions";
import { getCostLabel } from "../lib/usefulLinks";

export function EmergencyTiles({ links }) {
  const { callNumber } = usePhoneActions();
  return (
    <View className="flex-row flex-wrap gap-2.5 pb-2">
      {links.map((link) => (
        <Pressable
          key={link.id}
          role="button"
          aria-label={`Appeler le ${link.phone}, ${link.label}`}
          onPress={() => callNumber(link.phone)}
          className="grow basis-2/5 gap-0.5 rounded-card bg-publicHolidaySubtle p-4 active:opacity-60"
        >
          <View className="flex-row items-center justify-between">
            <Typography variant="figure" color="publicHoliday" isTabular>
              {link.phone}
            </Typography>
            <Icon icon={Phone} color="publicHoliday" size={20} />
          </View>
          <Typography variant="label">{link.label}</Typography>
          <Typography variant="caption" color="secondaryText">
            {getCostLabel(link)}
          </Typography>
        </Pressable>
      ))}
    </View>
  );
}
