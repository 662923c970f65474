import type { PillProps } from "@/components/common/Pill";

export const RETIRED: PillProps = { label: "Retired", tone: "warning" };
