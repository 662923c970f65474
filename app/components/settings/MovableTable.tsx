import type { Size } from "@tillhouse/core/tabs/floorPlan";
import { snapSpot, type Spot } from "@tillhouse/core/venue/floorGrid";
import type { Table } from "@tillhouse/core/venue/types";
import { useRef, useState, type ReactElement } from "react";
import { View, type GestureResponderEvent } from "react-native";
import { AppText } from "@/components/common/AppText";
import { Touch } from "@/components/common/Touch";
import { useStyles } from "./MovableTable.styles";

interface MovableTableProps {
  table: Table;
  size: Size;
  plan: Size;
  selected: boolean;
  onOpen: () => void;
  onMove: (to: Spot) => void;
}

/** A finger that strays less than this is tapping. */
const TAP_SLOP = 6;

export function MovableTable({
  table,
  size,
  plan,
  selected,
  onOpen,
  onMove,
}: MovableTableProps): ReactElement {
  const styles = useStyles();
  const touch = useRef({ pageX: 0, pageY: 0, dragged: false });
  const [offset, setOffset] = useState<Spot | null>(null);
  const travel = ({ nativeEvent }: GestureResponderEvent): Spot => ({
    x: nativeEvent.pageX - touch.current.pageX,
    y: nativeEvent.pageY - touch.current.pageY,
  });

  return (
    <View
      style={[
        styles.grip,
        offset && { transform: [{ translateX: offset.x }, { translateY: offset.y }] },
      ]}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        touch.current = { pageX, pageY, dragged: false };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) => {
        const { x, y } = travel(event);
        touch.current.dragged = Math.hypot(x, y) > TAP_SLOP;
        return touch.current.dragged;
      }}
      onResponderTerminationRequest={() => false}
      onResponderMove={(event) => setOffset(travel(event))}
      onResponderTerminate={() => setOffset(null)}
      onResponderRelease={(event) => {
        const { x, y } = travel(event);
        setOffset(null);
        onMove(
          snapSpot({ x: table.x + (100 * x) / plan.width, y: table.y + (100 * y) / plan.height }),
        );
      }}
    >
      <Touch
        aria-label={`Table ${table.label}, ${table.seats} seats`}
        selected={selected}
        onPress={() => {
          // A browser sends a click at the end of a drag.
          if (!touch.current.dragged) onOpen();
          touch.current.dragged = false;
        }}
        style={[
          styles.table,
          size.width === size.height && styles.round,
          (selected || !!offset) && styles.chosen,
          offset && styles.lifted,
        ]}
      >
        <AppText variant="heading" numberOfLines={1}>
          {table.label}
        </AppText>
        {size.height >= 60 && (
          <AppText variant="small" tone="muted" numberOfLines={1}>
            {table.seats} seats
          </AppText>
        )}
      </Touch>
    </View>
  );
}
