/** The stripe on a product's tile, by its category's place in the menu. It is never the only signal. */
const HUES = [
  "#f59e0b",
  "#be185d",
  "#0d9488",
  "#3b82f6",
  "#ea580c",
  "#16a34a",
  "#7c3aed",
  "#78716c",
];

export const categoryHue = (place: number): string | undefined => HUES[place % HUES.length];
