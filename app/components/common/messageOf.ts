/** What to show for something thrown. Refusals and API errors carry words fit for staff. */
export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : "Something went wrong. Try again.";
