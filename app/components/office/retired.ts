import type { PillProps } from "@/components/common/Pill";

export const RETIRED: PillProps = { label: "Retired", tone: "warning" };

type Listed = { name: string; active: boolean };

export const byNameRetiredLast = (a: Listed, b: Listed): number =>
  Number(b.active) - Number(a.active) || a.name.localeCompare(b.name);
