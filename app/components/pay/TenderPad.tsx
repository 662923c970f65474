import type { Pence } from "@tillhouse/core/money/rounding";
import {
  planCard,
  planCash,
  tipOn,
  type PaymentPlan,
  type TipChoice,
} from "@tillhouse/core/money/tendering";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { Amount } from "@/components/common/Amount";
import { AppText } from "@/components/common/AppText";
import { Row } from "@/components/common/Flex";
import { Keypad } from "@/components/common/Keypad";
import { Notice } from "@/components/common/Notice";
import { useMoney } from "@/context/currency";
import { useLayout } from "@/hooks/useLayout";
import type { InkTone } from "@/theme/tokens";
import { CashNotes } from "./CashNotes";
import { takeCard, takeCash, type PaymentRequest } from "./takeMoney";
import { styles } from "./TenderPad.styles";
import { useArmed } from "./useArmed";
import { useCardBlock } from "./useHardware";

export type TenderMethod = "card" | "cash";

interface TenderPadProps {
  method: TenderMethod;
  left: Pence;
  typed: Pence;
  onType: (typed: Pence) => void;
  tip: TipChoice;
  request: Pick<PaymentRequest, "billId" | "part" | "keepOpen">;
  onTaken: (plan: PaymentPlan) => void;
}

interface Reading {
  caption: string;
  value: Pence;
  tone?: InkTone;
}

function outcomeOf(method: TenderMethod, { stillToPay, change, tip }: PaymentPlan): Reading | null {
  if (stillToPay > 0) return { caption: "Still to pay", value: stillToPay, tone: "warning" };
  if (method === "cash")
    return { caption: "Change", value: change, tone: change > 0 ? "good" : "muted" };
  return tip > 0 ? { caption: "Of which tip", value: tip, tone: "good" } : null;
}

function Figure({ caption, value, tone, align }: Reading & { align?: "right" }): ReactElement {
  const { phone } = useLayout();
  return (
    <View role="group" aria-label={caption}>
      <AppText variant="caption" align={align}>
        {caption}
      </AppText>
      <Amount variant={phone ? "title" : "figure"} value={value} tone={tone} align={align} />
    </View>
  );
}

/** The keypad and its button. With nothing typed it takes all that is left; less makes a mixed payment. */
export function TenderPad({
  method,
  left,
  typed,
  onType,
  tip,
  request,
  onTaken,
}: TenderPadProps): ReactElement {
  const money = useMoney();
  const cardBlock = useCardBlock();
  const armed = useArmed();

  const [busy, setBusy] = useState(false);
  const isCash = method === "cash";
  const plan = (isCash ? planCash : planCard)(left, typed, tip);
  const outcome = outcomeOf(method, plan);
  const blocked = !isCash && cardBlock;
  const canTake = armed && plan.amount > 0 && !blocked;

  const take = async (chosen: PaymentPlan): Promise<void> => {
    const payment = { ...request, amount: chosen.amount, tip: chosen.tip };
    setBusy(true);
    const taken = await (isCash
      ? takeCash({ ...payment, tendered: chosen.handed })
      : takeCard(payment));
    setBusy(false);
    if (taken) onTaken(chosen);
  };
  const label = isCash
    ? `Take ${money(plan.handed)}${plan.change > 0 ? `, give ${money(plan.change)} change` : " cash"}`
    : `Charge ${money(plan.handed)} to a card`;

  return (
    <>
      <Row spread wrap aria-live="polite" style={styles.figures}>
        <Figure
          caption={isCash ? "Tendered" : "On the card"}
          value={plan.handed}
          tone={typed > 0 ? "text" : "muted"}
        />
        {outcome && <Figure {...outcome} align="right" />}
      </Row>
      {isCash && (
        <CashNotes
          due={left + tipOn(left, tip)}
          disabled={!armed || left === 0}
          onTake={(tendered) => take(planCash(left, tendered, tip))}
        />
      )}
      {blocked && <Notice tone="warning" message={blocked} />}
      <Keypad value={typed} onChange={onType} onSubmit={() => canTake && void take(plan)} />
      <ActionButton
        label={label}
        weight="filled"
        size="large"
        busy={busy}
        disabled={!canTake}
        onPress={() => take(plan)}
      />
    </>
  );
}
