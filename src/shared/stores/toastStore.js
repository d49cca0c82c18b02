import { create } from "zustand";

export const useToastStore = create(() => ({ toast: null }));

/** Shows `message` for a few seconds. The optional `action` is `{ label, onPress }`. */
export function showToast(message, action) {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
