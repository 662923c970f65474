import type { ProviderId } from "@tillhouse/core/accounting/types";
import { quickbooks } from "./quickbooks";
import type { Provider } from "./types";
import { xero } from "./xero";

export const PROVIDERS: Record<ProviderId, Provider> = { xero, quickbooks };
