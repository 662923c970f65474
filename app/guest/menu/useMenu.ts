import type { GuestMenu } from "@tillhouse/core/guest/types";
import { useFetched, type Fetched } from "../api";

/** Often enough to follow sold-out marks and happy hours. The server checks both again. */
export const useMenu = (): Fetched<GuestMenu> => useFetched("/menu", { everyMs: 60_000 });
