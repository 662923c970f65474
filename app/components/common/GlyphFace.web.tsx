import type { ReactElement } from "react";
import cutFont from "@/generated/glyphs.woff2";
import glyphs from "@/theme/glyphs.json";
import type { GlyphFaceProps } from "./GlyphFace";

document.fonts.add(new FontFace("Glyphs", `url("${cutFont}")`, { display: "block" }));

// The character is drawn by CSS (see index.html), which keeps it out of copied and searched text.
export function GlyphFace({ name, size, color }: GlyphFaceProps): ReactElement {
  return (
    <span
      aria-hidden
      data-glyph={String.fromCodePoint(glyphs[name])}
      style={{ fontSize: size, color }}
    />
  );
}
