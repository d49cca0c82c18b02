import { useState } from "react";

/**
 * Returns the state of a sheet or picker: `open()`, and the `props` (`isOpen`, `onClose`) to pass
 * to it.
 */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  return { open: () => setIsOpen(true), props: { isOpen, onClose: () => setIsOpen(false) } };
}
