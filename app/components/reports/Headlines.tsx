import { countOf } from "@tillhouse/core/countOf";
import { formatGrossProfit } from "@tillhouse/core/menu/grossProfit";
import type { SalesFigures } from "@tillhouse/core/reports/salesReport";
import { takingsOf } from "@tillhouse/core/reports/salesTotals";
import type { ReactElement } from "react";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Flex";
import { useMoney } from "@/context/currency";
import { styles } from "./cards.styles";

export function Headlines({ sales }: { sales: SalesFigures }): ReactElement {
  const money = useMoney();
  const { uncostedNet, heldChange } = sales;
  const held = heldChange > 0 ? ` and ${money(heldChange)} on bills still open` : "";
  const headlines = [
    ["Gross sales", money(sales.grossSales), countOf(sales.billCount, "bill")],
    ["Net sales", money(sales.net), `${money(sales.vat)} VAT`],
    ["Takings", money(takingsOf(sales)), `With ${money(sales.tips)} in tips${held}`],
    [
      "Gross profit",
      formatGrossProfit(sales.grossProfitPercent),
      uncostedNet === 0 ? "Of net sales" : `${money(uncostedNet)} of net has no cost entered`,
    ],
  ];
  return (
    <Row wrap gap="lg" style={styles.level}>
      {headlines.map(([title, figure, detail]) => (
        <Card key={title} role="group" aria-label={title} style={styles.headline}>
          <AppText variant="label" tone="muted">
            {title}
          </AppText>
          <AppText variant="total" tabular numberOfLines={1} adjustsFontSizeToFit>
            {figure}
          </AppText>
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}
