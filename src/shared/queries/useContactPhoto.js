import { useQuery } from "@tanstack/react-query";
import { useServices } from "../hooks/useServices";
import { queryKeys } from "./queryKeys";

/** Returns the thumbnail URI of `contactId`; null while loading, on failure, or for a null id. */
export function useContactPhoto(contactId) {
  const { contactStore } = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.contactPhoto(contactId),
    queryFn: () => contactStore.getPhotoUri(contactId),
    enabled: contactId !== null,
  });
  return data ?? null;
}
