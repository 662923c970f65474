// The one lazy chunk: the back office, bookings and set-up, with react-query. Metro would move
// whatever two such chunks shared into the first load.
import type { ComponentType } from "react";

export { SetupScreen } from "@/screens/SetupScreen";

const files = require.context("../screens", false, /\/(Bookings|Manage)Screen\.tsx$/);
const screens: Record<string, ComponentType<object>> = Object.assign(
  {},
  ...files.keys().map((file) => files<object>(file)),
);

export const officeScreen = (name: string): ComponentType<object> => screens[name] ?? (() => null);
