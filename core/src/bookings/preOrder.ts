import type { RungLine } from "../bills/types";
import { sumBy } from "../collections";
import type { Pence } from "../money/rounding";
import { dealsFor, unitPriceOf } from "../pricing/promotions";

/** What it will put on the bill, after promotions. */
export const preOrderTotal = (lines: readonly RungLine[]): Pence =>
  sumBy(lines, (line) => unitPriceOf(line) * line.qty) -
  sumBy(dealsFor(lines).flat(), ({ saving }) => saving);
