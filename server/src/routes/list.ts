import type { Api } from "./api";
import { authRoutes, deviceRoutes } from "./auth";
import { catalogueRoutes } from "./catalogue";
import { customerRoutes } from "./customers";
import { equipmentRoutes } from "./equipment";
import { menuRoutes } from "./menu";
import { receiptRoutes } from "./receipts";
import { staffRoutes } from "./staff";
import { statusRoutes } from "./status";

/** Every group of routes that the server answers. */
export const ROUTES: ((api: Api) => void)[] = [
  statusRoutes,
  authRoutes,
  deviceRoutes,
  staffRoutes,
  catalogueRoutes,
  customerRoutes,
  equipmentRoutes,
  receiptRoutes,
  menuRoutes,
];
