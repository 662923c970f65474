import { discountName } from "@tillhouse/core/drafts/lineView";
import type { ReactElement } from "react";
import { Amount } from "@/components/common/Amount";
import { AppText } from "@/components/common/AppText";
import { FigureRow } from "@/components/common/FigureRow";
import { Column, Row } from "@/components/common/Flex";
import { Touch } from "@/components/common/Touch";
import type { Sale } from "../pad/useSale";
import { setService } from "../ringing/saleActions";
import { useStyles } from "./Order.styles";

const SMALL = { variant: "small", tone: "muted" } as const;

const removeService = (): Promise<void> => setService(0);

export function Totals({ sale: { bill, figures } }: { sale: Sale }): ReactElement {
  const styles = useStyles();
  const { subtotal, discountTotal, serviceCharge, total, paid, balance } = figures;
  const isPartPaid = balance !== total;
  const discounts = bill.discount ? `Discounts (${discountName(bill.discount)})` : "Discounts";
  return (
    <Column gap="xs" role="group" aria-label="Totals" aria-live="polite">
      {subtotal !== total && <FigureRow {...SMALL} label="Subtotal" value={subtotal} />}
      {discountTotal > 0 && <FigureRow {...SMALL} label={discounts} value={-discountTotal} />}
      {/* Service that paid guests gave stays on the bill after its rate is removed. */}
      {serviceCharge > 0 && bill.servicePercent === 0 && (
        <FigureRow {...SMALL} label="Service" value={serviceCharge} />
      )}
      {serviceCharge > 0 && bill.servicePercent > 0 && (
        <Row gap="none">
          <AppText {...SMALL}>Optional service {bill.servicePercent}%</AppText>
          <Touch aria-label="Remove service" onPress={removeService} style={styles.service}>
            <AppText variant="label" tone="accent">
              Remove
            </AppText>
          </Touch>
          <Amount {...SMALL} value={serviceCharge} align="right" grow />
        </Row>
      )}
      {isPartPaid && <FigureRow {...SMALL} label="Total" value={total} />}
      {paid > 0 && <FigureRow {...SMALL} label="Paid" value={-paid} />}
      <FigureRow
        variant="total"
        label={balance < 0 ? "Refund due" : isPartPaid ? "Left to pay" : "Total"}
        value={Math.abs(balance)}
      />
    </Column>
  );
}
