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
  const { uncostedNet, heldChange, tips } = sales;
  const extras = [
    tips > 0 && `${money(tips)} in tips`,
    heldChange > 0 && `${money(heldChange)} in deposits or on open tabs`,
  ].filter(Boolean);
  const headlines = [
    ["Gross sales", money(sales.grossSales), `${countOf(sales.billCount, "bill")}, with VAT`],
    ["Net sales", money(sales.net), `Without ${money(sales.vat)} VAT`],
    [
      "Takings",
      money(takingsOf(sales)),
      extras.length > 0 ? `Includes ${extras.join(" and ")}` : "Money in, less refunds",
    ],
    [
      "Gross profit",
      formatGrossProfit(sales.grossProfitPercent),
      uncostedNet === 0
        ? "Of net sales"
        : `Leaves out ${money(uncostedNet)} of sales with no cost entered`,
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
