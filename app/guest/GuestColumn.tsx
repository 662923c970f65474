import type { ReactElement, ReactNode } from "react";
import { Page } from "@/components/common/Page";
import { styles } from "./GuestColumn.styles";

/** A scrolling page of readable width. */
export function GuestColumn({ children }: { children: ReactNode }): ReactElement {
  return (
    <Page scroll style={styles.column}>
      {children}
    </Page>
  );
}
