import { useEffect, useState } from "react";

const DOUBLE_TAP_MS = 400;

/** False for a moment after mounting: the second half of a double tap must not press what appears. */
export function useArmed(atOnce = false): boolean {
  const [armed, setArmed] = useState(atOnce);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return armed;
}
