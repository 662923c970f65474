import type { ComponentType } from "react";
import { deferred } from "@/components/common/deferred";
import { LoadingRows } from "@/components/common/LoadingRows";
import type { RouteName } from "./routes";

type Screens = Partial<Record<`${RouteName}Screen`, ComponentType<object>>>;

const service = require.context(
  "../screens",
  false,
  /\/(Till|Pay|Split|Bill|Tabs|Kitchen|Attention)Screen\.tsx$/,
);

const office = (name: keyof Screens): ComponentType<object> =>
  deferred(async () => (await import("./backOffice")).officeScreen(name), <LoadingRows />);

export const SCREENS: Screens = Object.assign(
  { BookingsScreen: office("BookingsScreen"), ManageScreen: office("ManageScreen") },
  ...service.keys().map((file) => service<Screens>(file)),
);
