import { create } from "zustand";

export const useDialogStore = create(() => ({ dialog: null }));

/**
 * Shows the root dialog. Each of `actions` is `{ label, variant, onPress }`, with a Button variant.
 * A last button labelled `cancelLabel` closes the dialog.
 */
export function showDialog({ title, message, actions = [], cancelLabel = "Annuler" }) {
  useDialogStore.setState({ dialog: { title, message, actions, cancelLabel } });
}

export function hideDialog() {
  useDialogStore.setState({ dialog: null });
}
