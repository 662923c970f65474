import type { BillLine } from "@tillhouse/core/bills/types";
import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { AppText } from "@/components/common/AppText";
import { Row } from "@/components/common/Flex";
import { Sheet } from "@/components/common/Sheet";
import { Stepper } from "@/components/common/Stepper";

interface CountSheetProps {
  verb: "Void" | "Comp";
  line: BillLine;
  onDone: (qty: number | null) => void;
}

export function CountSheet({ verb, line, onDone }: CountSheetProps): ReactElement {
  const [qty, setQty] = useState(1);
  return (
    <Sheet
      title={`${verb} ${line.name}`}
      subtitle={verb === "Void" ? "The kitchen will be told." : undefined}
      onClose={() => onDone(null)}
      footer={
        <>
          <ActionButton
            label={`${verb} all ${line.qty}`}
            size="large"
            grow
            onPress={() => onDone(line.qty)}
          />
          <ActionButton
            label={`${verb} ${qty}`}
            weight="filled"
            tone="danger"
            size="large"
            grow
            onPress={() => onDone(qty)}
          />
        </>
      }
    >
      <Row spread>
        <AppText>How many of the {line.qty}?</AppText>
        <Stepper
          label={`To ${verb.toLowerCase()}`}
          value={qty}
          min={1}
          max={line.qty}
          onChange={setQty}
        />
      </Row>
    </Sheet>
  );
}
