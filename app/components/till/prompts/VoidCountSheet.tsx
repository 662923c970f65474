import type { BillLine } from "@tillhouse/core/bills/types";
import { useState, type ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { AppText } from "@/components/common/AppText";
import { Row } from "@/components/common/Flex";
import { Sheet } from "@/components/common/Sheet";
import { Stepper } from "@/components/common/Stepper";

interface VoidCountSheetProps {
  line: BillLine;
  onDone: (qty: number | null) => void;
}

export function VoidCountSheet({ line, onDone }: VoidCountSheetProps): ReactElement {
  const [qty, setQty] = useState(1);
  return (
    <Sheet
      title={`Void ${line.name}`}
      subtitle="The kitchen will be told."
      onClose={() => onDone(null)}
      footer={
        <>
          <ActionButton
            label={`Void all ${line.qty}`}
            size="large"
            grow
            onPress={() => onDone(line.qty)}
          />
          <ActionButton
            label={`Void ${qty}`}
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
        <Stepper label="To void" value={qty} min={1} max={line.qty} onChange={setQty} />
      </Row>
    </Sheet>
  );
}
