import { leftToPay } from "@tillhouse/core/bills/totals";
import type { Bill } from "@tillhouse/core/bills/types";
import { NO_TIP, tipOn, type PaymentPlan, type TipChoice } from "@tillhouse/core/money/tendering";
import { useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { ActionButton } from "@/components/common/ActionButton";
import { Card } from "@/components/common/Card";
import { Segments } from "@/components/common/Segments";
import { SwitchField } from "@/components/common/SwitchField";
import { useLayout } from "@/hooks/useLayout";
import { DueCard } from "./DueCard";
import { HeldCard } from "./holds/HeldCard";
import { activeHolds } from "./holds/holds";
import { showHolds } from "./holds/showHolds";
import { LoyaltyPanel } from "./loyalty/LoyaltyPanel";
import { NothingToPay } from "./NothingToPay";
import { styles } from "./PaymentDesk.styles";
import { PhoneExtras, type Extra } from "./PhoneExtras";
import { ServiceRow } from "./ServiceRow";
import { TenderPad, type TenderMethod } from "./TenderPad";
import { TipPicker } from "./TipPicker";
import { useCardBlock } from "./useHardware";

const METHODS = [
  { value: "card", label: "Card" },
  { value: "cash", label: "Cash" },
] as const;

interface PaymentDeskProps {
  bill: Bill;
  part?: number;
  /** A payment here has covered all that this payer owed. */
  onPaidUp: () => void;
}

/** Everything for taking one bill or part, by any mix of card and cash. */
export function PaymentDesk({ bill, part, onPaidUp }: PaymentDeskProps): ReactElement {
  const { phone } = useLayout();
  const cardBlock = useCardBlock();
  const [picked, setPicked] = useState<TenderMethod>();
  const [tip, setTip] = useState<TipChoice>(NO_TIP);
  const [typed, setTyped] = useState(0);
  // Each payment starts a new pad, which ignores the second half of a double tap.
  const [round, setRound] = useState(0);
  const [keepOpen, setKeepOpen] = useState(false);
  const method = picked ?? (cardBlock ? "cash" : "card");
  const left = leftToPay(bill, part);
  const request = { billId: bill.id, part, keepOpen };

  const startAfresh = (plan?: PaymentPlan): void => {
    setTip(NO_TIP);
    setTyped(0);
    setRound(round + 1);
    if (!plan || plan.stillToPay === 0) onPaidUp();
  };

  const service = <ServiceRow bill={bill} part={part} />;
  const holds = activeHolds(bill).map((hold) => (
    <Card key={hold.id} title="Card held">
      <HeldCard
        {...{ bill, hold, part, keepOpen }}
        tip={tipOn(left, tip)}
        onSettled={startAfresh}
      />
    </Card>
  ));
  const extras: Extra[] = [
    {
      title: "Tip",
      content: (
        <>
          <TipPicker tip={tip} onChange={setTip} />
          {!phone && service}
        </>
      ),
    },
    { title: "Loyalty", content: <LoyaltyPanel bill={bill} part={part} /> },
  ];
  if (bill.kind === "tab") {
    extras.push({
      title: "Tab",
      content: (
        <>
          <SwitchField
            label="Keep the tab open once it is paid"
            value={keepOpen}
            onChange={setKeepOpen}
          />
          {holds.length === 0 && (
            <ActionButton
              label="Hold a card"
              icon="card-outline"
              onPress={() => showHolds(bill.id)}
            />
          )}
        </>
      ),
    });
  }

  const pad = (
    <>
      {left > 0 && (
        <Segments label="Payment method" options={METHODS} value={method} onChange={setPicked} />
      )}
      {left > 0 ? (
        <TenderPad
          key={round}
          {...{ method, left, typed, tip, request }}
          onType={setTyped}
          onTaken={startAfresh}
        />
      ) : (
        <NothingToPay bill={bill} />
      )}
    </>
  );

  if (phone) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.phone}
        contentContainerStyle={styles.phoneContent}
      >
        <DueCard bill={bill} part={part}>
          {service}
        </DueCard>
        {holds}
        <PhoneExtras {...{ bill, part, keepOpen, extras }} tip={tipOn(left, tip)} />
        <Card style={styles.phonePad}>{pad}</Card>
      </ScrollView>
    );
  }
  return (
    <View style={styles.columns}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.side}
        contentContainerStyle={styles.sideContent}
      >
        <DueCard bill={bill} part={part} />
        {holds}
        {extras.map(({ title, content }) => (
          <Card
            key={title}
            title={title === "Tab" ? undefined : title}
            style={title === "Tab" && styles.slim}
          >
            {content}
          </Card>
        ))}
      </ScrollView>
      <ScrollView style={styles.main} contentContainerStyle={styles.fill}>
        <Card style={styles.fill}>{pad}</Card>
      </ScrollView>
    </View>
  );
}
