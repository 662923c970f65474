import { usePreference } from "@/sync/preferences";
import type { SchemeChoice } from "@/theme/scheme";

export const useSchemeChoice = (): ReturnType<typeof usePreference<SchemeChoice>> =>
  usePreference<SchemeChoice>("scheme", "system");
