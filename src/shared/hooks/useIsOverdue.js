import { useEffect, useState } from "react";

const OVERDUE_DELAY_MS = 8000;

/** Returns true once `isPending` has lasted long enough to offer the user a way out. */
export function useIsOverdue(isPending) {
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setIsOverdue(true), OVERDUE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [isPending]);

  return isPending && isOverdue;
}
