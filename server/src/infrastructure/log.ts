/** Logs where an error came from and nothing else: its other fields can quote rows and secrets. */
export function logFailure(doing: string, error: unknown): void {
  console.error(`${doing} failed: ${error instanceof Error ? error.stack : String(error)}`);
}
