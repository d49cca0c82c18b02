import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useServices } from "../hooks/useServices";
import { queryKeys } from "./queryKeys";
import { useProtectedQuery } from "./useProtectedQuery";

const NO_CONTACTS = [];

/** Returns `contacts`, with the `status`, `permission` and `retry` of useProtectedQuery. */
export function useContacts() {
  const { contactStore } = useServices();
  const { data, ...access } = useProtectedQuery("contactStore", queryKeys.contactList, () =>
    contactStore.listContacts(),
  );
  return { ...access, contacts: data ?? NO_CONTACTS };
}

export function useReloadContacts() {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: queryKeys.contacts }),
    [queryClient],
  );
}
