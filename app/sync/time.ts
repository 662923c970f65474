import { useEffect, useState } from "react";
import { device } from "./device";

/** The server's time in epoch milliseconds. Use it for everything: the device's may be wrong. */
export const serverNow = (): number => device.clock.now();

/** `serverNow`, repainting on each multiple of `everyMs`, so 60,000 turns on the minute. */
export function useNow(everyMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      clearTimeout(timer);
      setNow(serverNow());
      schedule();
    };
    const schedule = (): void => {
      timer = setTimeout(tick, everyMs - (serverNow() % everyMs));
    };
    schedule();
    const stopListening = device.clock.onJump(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [everyMs]);
  return now;
}
