import type { ReactElement } from "react";
import { AppRoot } from "@/components/common/AppRoot";
import { LayerOutlet } from "@/components/common/LayerOutlet";
import { PageHeader } from "@/components/common/PageHeader";

export function App(): ReactElement {
  return (
    <AppRoot>
      <PageHeader title="Tillhouse" onBack={() => undefined} />
      <LayerOutlet />
    </AppRoot>
  );
}
