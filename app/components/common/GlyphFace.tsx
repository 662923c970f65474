import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import type glyphs from "@/theme/glyphs.json";

export interface GlyphFaceProps {
  name: keyof typeof glyphs;
  size: number;
  color: string;
}

export function GlyphFace(props: GlyphFaceProps): ReactElement {
  return <Ionicons {...props} aria-hidden />;
}
