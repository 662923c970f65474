import { foundation } from "./foundation";
import { sales } from "./sales";
import type { Migration } from "./steps";

/** In the order they run. A name, once released, never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  foundation,
  sales,
};
