import type { Permission } from "@tillhouse/core/access/roles";
import { createContext, type ComponentType } from "react";
import type { GlyphName } from "@/components/common/Glyph";

export const SECTION_GROUPS = ["Trade", "Menu", "Guests", "Team", "Settings"] as const;

/** Each file in screens/manage named `…Section.tsx` exports one of these as `section`. */
export interface ManageSection {
  /** Its address: /manage/<id>. */
  id: string;
  title: string;
  icon: GlyphName;
  group: (typeof SECTION_GROUPS)[number];
  /** Its place within the group. */
  order: number;
  needs: Permission;
  Screen: ComponentType;
}

/** The way back to the menu, where there is no room for the sidebar. */
export const SectionBackContext = createContext<(() => void) | undefined>(undefined);
