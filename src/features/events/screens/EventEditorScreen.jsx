import Calendar from "lucide-react-native/icons/calendar";
import MapPin from "lucide-react-native/icons/map-pin";
import TextAlignStart from "lucide-react-native/icons/text-align-start";
import { useRef, useState } from "react";
import { Banner } from "../../../shared/components/Banner";
import { Button } from "../../../shared/components/Button";
import { CalendarAccessBanner } from "../../../shared/components/CalendarAccessBanner";
import { CalendarPickerRow } from "../../../shared/components/CalendarPickerRow";
import { Card } from "../../../shared/components/Card";
import { ErrorBanner } from "../../../shared/components/ErrorBanner";
import { Icon } from "../../../shared/components/Icon";
import { Screen } from "../../../shared/components/Screen";
import { ScreenBody } from "../../../shared/components/ScreenBody";
import { ScreenFooter } from "../../../shared/components/ScreenFooter";
import { ScreenHeader } from "../../../shared/components/ScreenHeader";
import { TitleField } from "../../../shared/components/TitleField";
import { useIsOverdue } from "../../../shared/hooks/useIsOverdue";
import { PERMISSION_DENIED } from "../../../shared/lib/serviceError";
import { IconField } from "../components/IconField";
import { ScheduleFields } from "../components/ScheduleFields";
import { useEventForm } from "../hooks/useEventForm";

function SaveStatus({ form }) {
  const isOverdue = useIsOverdue(form.isSaving);
  if (isOverdue) {
    return (
      <Banner message="Le calendrier tarde à répondre. L’enregistrement continue si vous quittez cet écran." />
    );
  }
  if (form.saveError?.code === PERMISSION_DENIED) {
    return (
      <ErrorBanner
        message="L’accès au calendrier a été retiré. Votre saisie est conservée."
        actionLabel="Ouvrir les réglages"
        onAction={form.access.permission.openSettings}
      />
    );
  }
  if (form.saveError) {
    return (
      <ErrorBanner message="L’événement n’a pas pu être enregistré. Votre saisie est conservée." />
    );
  }
  if (form.isDeletedElsewhere) {
    return (
      <ErrorBanner message="Cet événement a été supprimé entre-temps. Enregistrez pour le recréer." />
    );
  }
  return <CalendarAccessBanner access={form.access} purpose="enregistrer cet événement" />;
}

export function EventEditorScreen({ route }) {
  const form = useEventForm(route.params);
  const { draft, setDraft, errors, isUpdate } = form;
  const getTextProps = (field) => ({
    value: draft[field],
    error: errors[field],
    onChangeText: (text) => setDraft({ ...draft, [field]: text }),
  });

  // iOS does not scroll to a focused multiline field when the keyboard shrinks the form.
  const bodyRef = useRef(null);
  const [isLastCardFocused, setIsLastCardFocused] = useState(false);
  const lastCardProps = {
    onFocus: () => setIsLastCardFocused(true),
    onBlur: () => setIsLastCardFocused(false),
  };
  const revealLastCard = () => isLastCardFocused && bodyRef.current.scrollToEnd();

  return (
    <Screen background="groupedBackground">
      <ScreenHeader title={isUpdate ? "Modifier l’événement" : "Nouvel événement"} />
      <ScreenBody
        ref={bodyRef}
        className="gap-2.5"
        onLayout={revealLastCard}
        onContentSizeChange={revealLastCard}
      >
        <TitleField label="Titre" autoFocus={!isUpdate} {...getTextProps("title")} />
        <ScheduleFields draft={draft} errors={errors} onChange={setDraft} />
        <Card>
          {form.access.status === "ready" && (
            <CalendarPickerRow
              leading={<Icon icon={Calendar} color="secondaryText" size={20} />}
              calendar={form.calendar}
              disabled={isUpdate}
              onSelect={form.chooseCalendar}
            />
          )}
          <IconField
            icon={MapPin}
            label="Lieu"
            returnKeyType="done"
            {...lastCardProps}
            {...getTextProps("location")}
          />
          <IconField
            icon={TextAlignStart}
            label="Notes"
            multiline
            textAlignVertical="top"
            {...lastCardProps}
            {...getTextProps("notes")}
          />
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <SaveStatus form={form} />
        <Button
          label={form.isSaving ? "Enregistrement…" : "Enregistrer"}
          disabled={form.isSaving || form.calendar === null}
          onPress={form.saveEvent}
        />
      </ScreenFooter>
    </Screen>
  );
}
