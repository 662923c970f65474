import { useEffect, useState } from "react";
import { device } from "./device";

/** The server's time in epoch milliseconds. Use it for everything: the device's may be wrong. */
export const serverNow = (): number => device.clock.now();

/** `serverNow`, repainting on each multiple of `everyMs`, so 60,000 turns on the minute. */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const tick = (): void => {
      clearTimeout(timer);
      const latest = serverNow();
      const stepOf = (moment: number): number => Math.floor(moment / everyMs);
      setNow((shown) => (stepOf(shown) === stepOf(latest) ? shown : latest));
      timer = setTimeout(tick, everyMs - (latest % everyMs));
    };
    // A screen that was hidden keeps its state, so it may be showing an old time.
    tick();
    const stopListening = device.clock.onJump(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [everyMs]);
  return now;
}
