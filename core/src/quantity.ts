const PLACES = 1_000_000;

/** Stock is counted to six decimal places, so that 1 − 6 × 0.2 is exactly −0.2. */
export const roundQuantity = (qty: number): number => Math.round(qty * PLACES) / PLACES || 0;
