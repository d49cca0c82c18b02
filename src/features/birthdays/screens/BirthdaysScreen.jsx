import { useIsFocused } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { ScheduleFailureBanner } from "../../../notifications/components/ScheduleFailureBanner";
import { ContactsAccessBanner } from "../../../shared/components/ContactsAccessBanner";
import { ContactsAccessState } from "../../../shared/components/ContactsAccessState";
import { EmptyState } from "../../../shared/components/EmptyState";
import { IconButton } from "../../../shared/components/IconButton";
import { Screen } from "../../../shared/components/Screen";
import { SearchField } from "../../../shared/components/SearchField";
import { useBackHandler } from "../../../shared/hooks/useBackHandler";
import { useDisclosure } from "../../../shared/hooks/useDisclosure";
import { useSearchQuery } from "../../../shared/hooks/useSearchQuery";
import { BirthdayList } from "../components/BirthdayList";
import { BirthdayMenuSheet } from "../components/BirthdayMenuSheet";
import { BirthdaysHeader } from "../components/BirthdaysHeader";
import { LimitedAccessBanner } from "../components/LimitedAccessBanner";
import { useBirthdayPeople } from "../hooks/useBirthdayPeople";

const BANNER_CLASS = "mx-5 mb-3";

export function BirthdaysScreen({ navigation }) {
  const { people, access } = useBirthdayPeople();
  const search = useSearchQuery();
  const menu = useDisclosure();
  const [isSearching, setIsSearching] = useState(false);
  const hasPeople = people.length > 0;

  function toggleSearch() {
    search.clearQuery();
    setIsSearching(!isSearching);
  }
  useBackHandler(useIsFocused() && isSearching, toggleSearch);

  function renderContent() {
    if (hasPeople) return <BirthdayList people={people} search={search} />;
    if (access.status !== "ready") return <ContactsAccessState access={access} />;
    return (
      <EmptyState
        title="Aucun anniversaire"
        message="Les dates de naissance notées dans vos contacts apparaissent ici, sans rien importer."
        actionLabel="Ajouter un anniversaire"
        onAction={() => navigation.navigate("AddBirthday")}
      />
    );
  }

  return (
    <Screen isTab>
      <BirthdaysHeader people={people}>
        {hasPeople && (
          <IconButton
            icon={isSearching ? X : Search}
            label={isSearching ? "Fermer la recherche" : "Rechercher un proche"}
            onPress={toggleSearch}
          />
        )}
        {(hasPeople || access.status === "ready") && (
          <IconButton icon={Ellipsis} label="Plus d’options" onPress={menu.open} />
        )}
      </BirthdaysHeader>
      {isSearching && hasPeople && (
        <SearchField label="Nom ou prénom" autoFocus className="px-5 pb-3" {...search.fieldProps} />
      )}
      {hasPeople && <ContactsAccessBanner access={access} className={BANNER_CLASS} />}
      <LimitedAccessBanner permission={access.permission} className={BANNER_CLASS} />
      <ScheduleFailureBanner className={BANNER_CLASS} />
      {renderContent()}
      <BirthdayMenuSheet {...menu.props} />
    </Screen>
  );
}
