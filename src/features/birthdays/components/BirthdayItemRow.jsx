import { ContactAvatar } from "../../../shared/components/ContactAvatar";
import { Row } from "../../../shared/components/Row";
import { WishButton } from "../../../shared/components/WishButton";
import { useToday } from "../../../shared/hooks/useToday";
import { useOpenBirthday } from "../hooks/useOpenBirthday";
import { formatGreeting } from "../lib/birthdayTexts";
import { BirthdayBell } from "./BirthdayBell";

export function BirthdayItemRow({ item, subtitle = item.subtitle, hasBell = false }) {
  const { person } = item;
  const today = useToday();
  const openBirthday = useOpenBirthday();
  const action =
    item.startDate === today ? (
      <WishButton
        person={person}
        greeting={formatGreeting(person)}
        label={`Souhaiter son anniversaire à ${person.displayName}`}
      />
    ) : (
      hasBell && <BirthdayBell person={person} />
    );

  return (
    <Row
      leading={<ContactAvatar person={person} />}
      title={person.displayName}
      subtitle={subtitle}
      action={action}
      onPress={() => openBirthday(person)}
    />
  );
}
