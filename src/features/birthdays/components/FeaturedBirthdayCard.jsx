import PartyPopper from "lucide-react-native/icons/party-popper";
import { Pressable, View } from "react-native";
import { Card } from "../../../shared/components/Card";
import { ContactAvatar } from "../../../shared/components/ContactAvatar";
import { Icon } from "../../../shared/components/Icon";
import { Typography } from "../../../shared/components/Typography";
import { useIsCompactLayout } from "../../../shared/hooks/useIsCompactLayout";
import { useToday } from "../../../shared/hooks/useToday";
import { countDaysBetween } from "../../../shared/lib/civilDate";
import { formatDate, formatRelativeDays } from "../../../shared/lib/frenchDates";
import { capitalizeText, formatCount } from "../../../shared/lib/frenchText";
import { useOpenBirthday } from "../hooks/useOpenBirthday";
import { formatCelebration } from "../lib/birthdayTexts";
import { BirthdayBell } from "./BirthdayBell";
import { BirthdayItemRow } from "./BirthdayItemRow";
import { ContactButtons } from "./ContactButtons";

function SinglePerson({ item, timing, isToday }) {
  const { person, age, startDate } = item;
  const openBirthday = useOpenBirthday();
  const isCompact = useIsCompactLayout();
  const sentence = isToday
    ? `fête ${formatCelebration(age)}`
    : `fêtera ${formatCelebration(age)} le ${formatDate(startDate)}`;

  return (
    <Card background="birthdaySubtle" className="gap-4 p-4">
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          onPress={() => openBirthday(person)}
          className="flex-1 flex-row items-center gap-3.5 active:opacity-60"
        >
          <ContactAvatar person={person} size={isCompact ? "row" : "card"} />
          <View className="flex-1">
            <Typography variant="label" color="birthday">
              {timing}
            </Typography>
            <Typography variant="heading" numberOfLines={3}>
              {person.displayName}
            </Typography>
            <Typography color="secondaryText">{sentence}</Typography>
          </View>
        </Pressable>
        {isToday ? (
          <Icon icon={PartyPopper} color="birthday" size={34} />
        ) : (
          <BirthdayBell person={person} />
        )}
      </View>
      {isToday && <ContactButtons person={person} isBirthdayToday />}
    </Card>
  );
}

/** The nearest birthdays. `items` share one date, on which there are `totalCount` in all. */
export function FeaturedBirthdayCard({ items, totalCount }) {
  const dayCount = countDaysBetween(useToday(), items[0].startDate);
  const timing = capitalizeText(formatRelativeDays(dayCount));
  if (items.length === 1) {
    return <SinglePerson item={items[0]} timing={timing} isToday={dayCount === 0} />;
  }

  return (
    <Card background="birthdaySubtle" className="px-4 pb-2 pt-4">
      <View className="flex-row items-center pb-1">
        <View className="flex-1">
          <Typography variant="label" color="birthday">
            {timing}
          </Typography>
          <Typography variant="heading">{formatCount(totalCount, "anniversaire")}</Typography>
        </View>
        <Icon icon={PartyPopper} color="birthday" size={34} />
      </View>
      {items.map((item) => (
        <BirthdayItemRow
          key={item.key}
          item={item}
          subtitle={`${dayCount === 0 ? "fête" : "fêtera"} ${formatCelebration(item.age)}`}
          hasBell
        />
      ))}
    </Card>
  );
}
