import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Pill } from "@/components/common/Pill";
import { useRunningPromotions } from "./useMenuPages";

/** Names a promotion that will end today. Those that run all day are named on their tiles and lines. */
export function PromotionPill({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const timed = useRunningPromotions().find(({ endTime }) => endTime !== null);
  if (!timed) return null;
  return <Pill large tone="good" label={`${timed.name} until ${timed.endTime}`} style={style} />;
}
