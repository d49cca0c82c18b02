import { useMemo } from "react";
import { ContactAvatar } from "../../../shared/components/ContactAvatar";
import { ContactsAccessState } from "../../../shared/components/ContactsAccessState";
import { EmptyState } from "../../../shared/components/EmptyState";
import { Row } from "../../../shared/components/Row";
import { Screen } from "../../../shared/components/Screen";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { SearchField } from "../../../shared/components/SearchField";
import { SearchResultList } from "../../../shared/components/SearchResultList";
import { Typography } from "../../../shared/components/Typography";
import { useContactActions } from "../../../shared/hooks/useContactActions";
import { useSearchQuery } from "../../../shared/hooks/useSearchQuery";
import { compareStrings } from "../../../shared/lib/collections";
import { mergeContacts } from "../../../shared/lib/contactPeople";
import { insertSectionRows } from "../../../shared/lib/sectionRows";
import { createSearchMatcher, normalizeSearchText } from "../../../shared/lib/textNormalization";
import { useContacts } from "../../../shared/queries/useContacts";
import { listContactsWithoutBirthday } from "../lib/birthdayPeople";

function getSection(contact, searchKey) {
  if (contact.unreadableBirthday) return { rank: 0, title: "Date à corriger" };
  return /^[a-z]/.test(searchKey)
    ? { rank: 1, title: searchKey[0].toUpperCase() }
    : { rank: 2, title: "Autres" };
}

function buildEntries(contacts) {
  return listContactsWithoutBirthday(contacts)
    .map((contact) => {
      const searchKey = normalizeSearchText(contact.displayName);
      return { key: contact.id, contact, searchKey, section: getSection(contact, searchKey) };
    })
    .sort(
      (left, right) =>
        left.section.rank - right.section.rank || compareStrings(left.searchKey, right.searchKey),
    );
}

function ContactRow({ contact }) {
  const { editContact } = useContactActions();
  const person = mergeContacts([contact]);
  return (
    <Row
      leading={<ContactAvatar person={person} />}
      title={contact.displayName}
      subtitle={
        contact.unreadableBirthday &&
        `Date illisible\u00a0: «\u00a0${contact.unreadableBirthday}\u00a0»`
      }
      hasChevron
      onPress={() => editContact(person)}
    />
  );
}

function renderRow({ contact }) {
  return <ContactRow contact={contact} />;
}

export function AddBirthdayScreen({ navigation }) {
  const { contacts, ...access } = useContacts();
  const search = useSearchQuery();
  const entries = useMemo(() => buildEntries(contacts), [contacts]);
  const rows = useMemo(() => {
    const matchesQuery = createSearchMatcher(search.query);
    return insertSectionRows(
      entries.filter(({ searchKey }) => matchesQuery(searchKey)),
      (entry) => entry.section.title,
    );
  }, [entries, search.query]);

  function renderContent() {
    if (access.status !== "ready") return <ContactsAccessState access={access} />;
    if (entries.length === 0) {
      return (
        <EmptyState
          pose={contacts.length > 0 ? "party" : "sleep"}
          title={contacts.length > 0 ? "Tous vos contacts ont une date" : "Aucun contact"}
          message="Pour ajouter quelqu’un, créez sa fiche dans l’application Contacts, avec sa date de naissance."
          actionLabel="Revenir aux anniversaires"
          onAction={() => navigation.goBack()}
        />
      );
    }
    return (
      <>
        <Typography color="secondaryText" className="px-5 pb-3">
          Choisissez un contact, puis notez sa date de naissance dans sa fiche.
        </Typography>
        <SearchField label="Rechercher un contact" {...search.fieldProps} />
        <SearchResultList search={search} rows={rows} renderRow={renderRow} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Ajouter un anniversaire" />
      {renderContent()}
    </Screen>
  );
}
