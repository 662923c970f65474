import type { ReactElement } from "react";
import type glyphs from "@/theme/glyphs.json";
import { useColors } from "@/theme/scheme";
import { INK, type InkTone } from "@/theme/tokens";
import { GlyphFace } from "./GlyphFace";

/** To use another of the Ionicons, add its name and code point to theme/glyphs.json. */
export type GlyphName = keyof typeof glyphs;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: InkTone;
  color?: string;
}

/** Always decorative: the control or text beside it carries the name. */
export function Glyph({ name, size = 20, tone = "text", color }: GlyphProps): ReactElement {
  const colors = useColors();
  return <GlyphFace name={name} size={size} color={color ?? colors[INK[tone]]} />;
}
