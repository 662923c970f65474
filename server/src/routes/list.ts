import type { Api } from "./api";
import { authRoutes, deviceRoutes } from "./auth";
import { catalogueRoutes } from "./catalogue";
import { menuRoutes } from "./menu";
import { staffRoutes } from "./staff";
import { statusRoutes } from "./status";

/** Every group of routes that the server answers. */
export const ROUTES: ((api: Api) => void)[] = [
  statusRoutes,
  authRoutes,
  deviceRoutes,
  staffRoutes,
  catalogueRoutes,
  menuRoutes,
];
