import { withFlags } from "@tillhouse/core/stock/levels";
import * as z from "zod";
import * as field from "../services/fields";
import { historyOf } from "../services/stock/movements";
import {
  countedMovement,
  recordMovement,
  STOCK_ITEMS,
  stockItems,
} from "../services/stock/stockItems";
import type { Api } from "./api";
import { resourceRoutes } from "./resource";

const historyQuery = field.pageQuery.extend({ cursor: z.coerce.number().int().min(0).optional() });

export function stockRoutes(api: Api): void {
  resourceRoutes(api, "/stock-items", stockItems, {
    read: "manager",
    write: "manager",
    view: withFlags,
  });

  api.route(
    "GET /stock-items/:id/movements",
    {
      role: "manager",
      summary: "List a stock item's movements, newest first",
      query: historyQuery,
    },
    async ({ records, params, query }) =>
      historyOf(records, (await records.need(STOCK_ITEMS, params.id)).id, query),
  );

  api.write(
    "POST /stock-items/:id/movements",
    { role: "manager", summary: "Record goods in, wastage or a count", body: countedMovement },
    (tx, { params, body }) => recordMovement(tx, params.id, body),
  );
}
