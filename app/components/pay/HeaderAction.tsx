import type { ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import type { GlyphName } from "@/components/common/Glyph";
import { GlyphButton } from "@/components/common/GlyphButton";
import { useLayout } from "@/hooks/useLayout";

/** A button beside a page's title. A phone has room only for its icon. */
export function HeaderAction(action: {
  label: string;
  icon: GlyphName;
  onPress: () => unknown;
}): ReactElement {
  return useLayout().phone ? (
    <GlyphButton {...action} />
  ) : (
    <ActionButton {...action} size="medium" />
  );
}
