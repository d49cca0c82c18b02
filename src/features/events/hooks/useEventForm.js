import { useState } from "react";
import { useFormExit } from "../../../shared/hooks/useFormExit";
import { useServices } from "../../../shared/hooks/useServices";
import { useCalendars } from "../../../shared/queries/useCalendars";
import { showToast } from "../../../shared/stores/toastStore";
import {
  createDraftFromEvent,
  createNewDraft,
  getDraftChanges,
  toEventFields,
} from "../lib/eventDraft";
import { validateDraft } from "../lib/eventValidation";
import { useEventMutation } from "../queries/useEventMutation";

/** The editor's state and actions, for an existing `event` or a new one on `date`. */
export function useEventForm({ event, date }) {
  const { clock } = useServices();
  const access = useCalendars();
  const mutation = useEventMutation();
  const [initialDraft] = useState(() =>
    event ? createDraftFromEvent(event) : createNewDraft(date, clock.now()),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [chosenCalendarId, setChosenCalendarId] = useState(event?.calendarId ?? null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDeletedElsewhere, setIsDeletedElsewhere] = useState(false);

  const isUpdate = event !== undefined && !isDeletedElsewhere;
  const changes = getDraftChanges(initialDraft, draft);
  const hasChanges = Object.keys(changes).length > 0;
  const { isFinished, finish } = useFormExit(hasChanges);
  const calendar = access.getTargetCalendar(chosenCalendarId);
  const errors = validateDraft(draft, initialDraft);

  function confirmSave() {
    showToast(isUpdate ? "Événement modifié" : "Événement ajouté");
    finish();
  }

  function saveEvent() {
    setHasSubmitted(true);
    if (isFinished || Object.keys(errors).length > 0) return;

    if (!isUpdate) {
      mutation.runWrite(
        (calendarStore) =>
          calendarStore.createEvent({ ...toEventFields(draft), calendarId: calendar.id }),
        confirmSave,
      );
    } else if (hasChanges) {
      mutation.runWrite(
        (calendarStore) => calendarStore.updateEvent(event.id, changes),
        (wasFound) => (wasFound ? confirmSave() : setIsDeletedElsewhere(true)),
      );
    } else {
      finish();
    }
  }

  // An empty title is an error only once the user has tried to save.
  const isTitleErrorVisible = hasSubmitted || draft.title.trim() !== "";

  return {
    draft,
    setDraft,
    errors: isTitleErrorVisible ? errors : { ...errors, title: undefined },
    access,
    calendar,
    chooseCalendar: ({ id }) => setChosenCalendarId(id),
    isUpdate,
    isDeletedElsewhere,
    isSaving: mutation.isPending,
    saveError: mutation.error,
    saveEvent,
  };
}
