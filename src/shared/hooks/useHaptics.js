import { useServices } from "./useServices";

/**
 * Returns a function that plays the selection haptic. A failure is logged: the action still
 * applies.
 */
export function useHaptics() {
  const { haptics } = useServices();
  return () => haptics.playSelection().catch(console.warn);
}
