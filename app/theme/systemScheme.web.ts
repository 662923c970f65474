import type { Scheme } from "./tokens";

export function applySystemScheme(scheme: Scheme | null): void {
  document.documentElement.style.colorScheme = scheme ?? "";
}
