import type { ReactElement } from "react";
import { AppRoot } from "@/components/common/AppRoot";
import { GuestFrame } from "@/guest/GuestFrame";

export function App(): ReactElement {
  return (
    <AppRoot>
      <GuestFrame />
    </AppRoot>
  );
}
