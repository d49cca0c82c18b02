import { ContactAvatar } from "../../../shared/components/ContactAvatar";
import { Row } from "../../../shared/components/Row";
import { WishButton } from "../../../shared/components/WishButton";

export function NameDayPersonRow({ person, canWish, ...rowProps }) {
  return (
    <Row
      leading={<ContactAvatar person={person} />}
      title={person.displayName}
      action={
        canWish && (
          <WishButton
            person={person}
            greeting={`Bonne fête ${person.firstName}\u00a0!`}
            label={`Souhaiter sa fête à ${person.displayName}`}
          />
        )
      }
      {...rowProps}
    />
  );
}
