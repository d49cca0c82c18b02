import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../../shared/components/Button";
import { CalendarAccessBanner } from "../../../shared/components/CalendarAccessBanner";
import { CalendarPickerRow } from "../../../shared/components/CalendarPickerRow";
import { PickerRow } from "../../../shared/components/PickerRow";
import { Sheet } from "../../../shared/components/Sheet";
import { ValueRow } from "../../../shared/components/ValueRow";
import { useDisclosure } from "../../../shared/hooks/useDisclosure";
import { formatCount } from "../../../shared/lib/frenchText";
import { useCalendars } from "../../../shared/queries/useCalendars";
import { useExportRun } from "../hooks/useExportRun";
import { exportItems } from "../lib/exportOperations";
import { ALARM_OPTIONS, formatExportCounts, formatScope } from "../lib/exportTexts";
import { ItemSelectionSheet } from "./ItemSelectionSheet";
import { RunProgress } from "./RunProgress";
import { RunSummary } from "./RunSummary";

/**
 * Adds `items` (CalendarItems) to a device calendar under `scope`. `itemsTitle` names them.
 * Children are the rows that choose the range; `footer` follows the main button.
 */
export function ExportSheet({ isOpen, onClose, scope, items, itemsTitle, footer, children }) {
  const access = useCalendars();
  const run = useExportRun(exportItems);
  const selectionSheet = useDisclosure();
  const [excludedKeys, setExcludedKeys] = useState([]);
  const [calendarId, setCalendarId] = useState(null);
  const [alarmOffsetMinutes, setAlarmOffsetMinutes] = useState(null);

  const calendar = access.getTargetCalendar(calendarId);
  const selectedItems = items.filter((item) => !excludedKeys.includes(item.key));
  const selectionText = `${selectedItems.length} sur ${items.length}`;
  const canStart = access.status === "ready" && calendar !== null && selectedItems.length > 0;

  function startExport() {
    if (!canStart) {
      run.reset();
      return;
    }
    run.start(
      { scope, items: selectedItems, calendarId: calendar.id, alarmOffsetMinutes },
      selectedItems.length,
    );
  }

  function closeSheet() {
    if (!run.isRunning) run.reset();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      isLocked={run.isLocked}
      title="Ajouter au calendrier"
      subtitle={formatScope(scope)}
    >
      {run.summary ? (
        <RunSummary
          summary={run.summary}
          noun="Ajout"
          countsText={formatExportCounts(run.summary.counts)}
          onRetry={startExport}
          onClose={closeSheet}
        />
      ) : (
        <>
          {!run.isRunning && children}
          <ValueRow
            title={itemsTitle}
            value={selectionText}
            onPress={run.isRunning || items.length < 2 ? undefined : selectionSheet.open}
          />
          {access.status === "ready" && (
            <CalendarPickerRow
              calendar={calendar}
              disabled={run.isRunning}
              onSelect={({ id }) => setCalendarId(id)}
            />
          )}
          <PickerRow
            title="Alerte"
            options={ALARM_OPTIONS}
            selectedId={alarmOffsetMinutes}
            onSelect={setAlarmOffsetMinutes}
            disabled={run.isRunning}
          />
          <CalendarAccessBanner access={access} purpose="y ajouter ces dates" />
          {run.isRunning ? (
            <RunProgress run={run} label="Ajout en cours" />
          ) : (
            <View className="gap-1 pt-3">
              <Button
                label={`Ajouter ${formatCount(selectedItems.length, "événement")}`}
                disabled={!canStart}
                onPress={startExport}
              />
              {footer}
            </View>
          )}
          <ItemSelectionSheet
            {...selectionSheet.props}
            title={itemsTitle}
            subtitle={selectionText}
            items={items}
            excludedKeys={excludedKeys}
            onChange={setExcludedKeys}
          />
        </>
      )}
    </Sheet>
  );
}
