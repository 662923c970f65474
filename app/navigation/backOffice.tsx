// The one lazy chunk: the back office, bookings and set-up, with react-query. Metro would move
// whatever two such chunks shared into the first load.
import { QueryClientProvider } from "@tanstack/react-query";
import type { ComponentType, ReactElement } from "react";
import { queryClient } from "@/api/queryClient";

const files = require.context("../screens", false, /\/(Bookings|Manage|Setup)Screen\.tsx$/);
const screens: Record<string, ComponentType<object>> = Object.assign(
  {},
  ...files.keys().map((file) => files<object>(file)),
);

export function officeScreen(name: string): (props: object) => ReactElement {
  const Screen = screens[name];
  return function OfficeScreen(props: object): ReactElement {
    return (
      <QueryClientProvider client={queryClient}>
        {Screen && <Screen {...props} />}
      </QueryClientProvider>
    );
  };
}
