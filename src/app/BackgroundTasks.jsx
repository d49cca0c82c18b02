import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useReminderScheduler } from "../notifications/hooks/useReminderScheduler";
import { useForegroundEffect } from "../shared/hooks/useForegroundEffect";
import { useServices } from "../shared/hooks/useServices";
import { useReloadContacts } from "../shared/queries/useContacts";
import { usePermission } from "../shared/queries/usePermission";
import { useReminderSources } from "./useReminderSources";

// A synchronization reports many changes in a row.
const CONTACT_CHANGE_DEBOUNCE_MS = 500;

function useContactChanges() {
  const { contactStore } = useServices();
  const { isGranted } = usePermission("contactStore");
  const reloadContacts = useReloadContacts();

  useEffect(() => {
    if (!isGranted) return undefined;
    let timer;
    const unsubscribe = contactStore.subscribeToChanges(() => {
      clearTimeout(timer);
      timer = setTimeout(reloadContacts, CONTACT_CHANGE_DEBOUNCE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [contactStore, isGranted, reloadContacts]);
}

/**
 * Keeps device data and reminders up to date. It renders nothing, so its updates redraw no screen.
 */
export function BackgroundTasks() {
  const queryClient = useQueryClient();

  // Permissions, contacts and events can all change while another app is in front.
  useForegroundEffect(() => queryClient.invalidateQueries());
  useContactChanges();
  useReminderScheduler(useReminderSources());
  return null;
}
