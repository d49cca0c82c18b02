import { Modal } from "react-native";
import { Button } from "./Button";
import { DialogCard } from "./DialogCard";
import { ThemedRoot } from "./ThemedRoot";

/** A native modal around a date or time control, visible while mounted. */
export function PickerDialog({ title, canConfirm = true, onConfirm, onDismiss, children }) {
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <ThemedRoot>
        <DialogCard title={title}>
          {children}
          <Button label="Valider" disabled={!canConfirm} onPress={onConfirm} />
          <Button label="Annuler" variant="neutral" onPress={onDismiss} />
        </DialogCard>
      </ThemedRoot>
    </Modal>
  );
}
