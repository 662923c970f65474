// One lazy chunk for the back office, bookings and set-up. Metro would move whatever two such
// chunks shared into the first load.
import type { ComponentType } from "react";
import type { ScreenProps } from "./routes";

export { ManageScreen } from "@/screens/ManageScreen";
export { SetupScreen } from "@/screens/SetupScreen";

const files = require.context("../screens", false, /\/BookingsScreen\.tsx$/);

export const BookingsScreen: ComponentType<ScreenProps<"Bookings">> =
  files
    .keys()
    .map(
      (file) =>
        files<{ BookingsScreen: ComponentType<ScreenProps<"Bookings">> }>(file).BookingsScreen,
    )[0] ?? (() => null);
