import type { Promotion, Schedule } from "./types";

type Optional = Schedule & Pick<Promotion, "value" | "buyQty" | "active">;

/** What a new promotion has until it is given more: switched on, at every hour of every day. */
export const promotionDefaults = (): Optional => ({
  value: null,
  buyQty: null,
  days: [],
  startTime: null,
  endTime: null,
  startDate: null,
  endDate: null,
  active: true,
});
