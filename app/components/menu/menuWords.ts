import type { PillProps } from "@/components/common/Pill";

export const RETIRED: PillProps = { label: "Retired", tone: "warning" };

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString("en-GB")} ${count === 1 ? one : many}`;
