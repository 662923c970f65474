import { coursesIn, hasFood } from "@tillhouse/core/drafts/rounds";
import { COURSE_NAMES } from "@tillhouse/core/kitchen/board";
import type { Course } from "@tillhouse/core/menu/types";
import { heldCourses } from "@tillhouse/core/tabs/standing";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { Row } from "@/components/common/Flex";
import { Segments } from "@/components/common/Segments";
import type { Sale } from "../pad/useSale";
import { holdCourse, setTakeaway } from "../ringing/editLines";
import { act } from "../ringing/saleActions";
import { useStyles } from "./Order.styles";

const PLACES = [
  { value: "in", label: "Eat in" },
  { value: "away", label: "Take away" },
];

const nameOf = (course: Course): string => COURSE_NAMES[course].toLowerCase();

/** What food asks, and only when there is food: eat in or take away, and holding or firing a course. */
export function RoundSwitches({ sale }: { sale: Sale }): ReactElement | null {
  const styles = useStyles();
  const { billId, bill, stored, unsent, draft } = sale;
  const takeaway = draft?.takeaway ?? false;
  if (takeaway || (bill.kind === "counter" && hasFood(unsent))) {
    return (
      <Segments
        label="Eat in or take away"
        options={PLACES}
        value={takeaway ? "away" : "in"}
        onChange={(place) => void setTakeaway(place === "away")}
        style={styles.aboveFoot}
      />
    );
  }

  const toFire = stored ? heldCourses(stored) : [];
  const toHold = coursesIn(unsent).filter((course) => course !== "drink");
  if (toFire.length + toHold.length === 0) return null;
  return (
    <Row wrap gap={6} style={styles.aboveFoot}>
      {toHold.map((course) => {
        const held = unsent.some((line) => line.course === course && line.held);
        return (
          <ActionButton
            key={`hold ${course}`}
            label={`Hold ${nameOf(course)}`}
            icon={toHold.length < 3 ? "pause-outline" : undefined}
            grow
            selected={held}
            onPress={() => holdCourse(course, !held)}
          />
        );
      })}
      {toFire.map((course) => (
        <ActionButton
          key={course}
          label={`Fire ${nameOf(course)}`}
          icon="flame-outline"
          tone="accent"
          grow
          onPress={() => act({ type: "fireCourse", billId, course })}
        />
      ))}
    </Row>
  );
}
