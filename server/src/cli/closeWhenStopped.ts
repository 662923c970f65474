/** Closes tidily on Ctrl+C or a service manager's stop, then ends the process. */
export function closeWhenStopped(close: () => Promise<unknown>): void {
  let closing: Promise<unknown> | undefined;
  // npm passes on the terminal's signal, so one Ctrl+C can arrive twice.
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => (closing ??= close().then(() => process.exit(0))));
  }
}
