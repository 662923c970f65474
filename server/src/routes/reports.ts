import { invalid } from "@tillhouse/core/refusal";
import { businessDate } from "@tillhouse/core/time/venueTime";
import { z } from "zod";
import * as field from "../services/fields";
import { venueOf } from "../services/kinds";
import { salesReport } from "../services/reports/salesReport";
import type { Api } from "./api";

const period = z.object({
  from: field.calendarDate.optional(),
  to: field.calendarDate.optional(),
  trial: z
    .stringbool()
    .optional()
    .describe("Trial sales instead of live ones. A venue in trial gets these."),
});

export function reportRoutes(api: Api): void {
  api.route(
    "GET /reports/sales",
    { role: "manager", summary: "Add up the sales of some business days", query: period },
    async ({ records, query }) => {
      const venue = await venueOf(records);
      const {
        to = businessDate(api.context.clock(), venue),
        from = to,
        trial = venue.trial,
      } = query;
      if (from > to) throw invalid("to", "The last day cannot be before the first.");
      return salesReport(records, { from, to, trial });
    },
  );
}
