import { useEffect, useState } from "react";

/** The value once it has stopped changing, so that a search is not sent for every key. */
export function useDebounced<T>(value: T, waitMs = 120): T {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), waitMs);
    return () => clearTimeout(timer);
  }, [value, waitMs]);
  return settled;
}
