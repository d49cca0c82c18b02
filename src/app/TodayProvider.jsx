import { useEffect, useState } from "react";
import { useForegroundEffect } from "../shared/hooks/useForegroundEffect";
import { useServices } from "../shared/hooks/useServices";
import { TodayContext } from "../shared/hooks/useToday";
import { addDays, getLocalDate, toLocalInstant } from "../shared/lib/civilDate";

export function TodayProvider({ children }) {
  const { clock } = useServices();
  const [checkedAt, setCheckedAt] = useState(() => clock.now());
  const today = getLocalDate(checkedAt);

  useForegroundEffect(() => setCheckedAt(clock.now()));

  // Each check sets the next timer, so one that fires early is simply set again.
  useEffect(() => {
    const nextMidnight = toLocalInstant(addDays(getLocalDate(checkedAt), 1));
    const timer = setTimeout(() => setCheckedAt(clock.now()), nextMidnight - clock.now());
    return () => clearTimeout(timer);
  }, [checkedAt, clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
