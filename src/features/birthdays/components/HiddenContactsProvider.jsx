import { useMemo } from "react";
import { HiddenContactIdsContext } from "../../../shared/hooks/useHiddenContactIds";
import { useBirthdayPeople } from "../hooks/useBirthdayPeople";

/** Shares the hidden people with name days, a lower layer that cannot import this feature. */
export function HiddenContactsProvider({ children }) {
  const { hiddenPeople } = useBirthdayPeople();
  const contactIds = useMemo(
    () => hiddenPeople.flatMap((person) => person.contactIds),
    [hiddenPeople],
  );
  return <HiddenContactIdsContext value={contactIds}>{children}</HiddenContactIdsContext>;
}
