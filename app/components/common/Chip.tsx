import type { ReactElement } from "react";
import { AppText } from "./AppText";
import { useStyles } from "./Chip.styles";
import { Glyph, type GlyphName } from "./Glyph";
import { Touch, type TouchProps } from "./Touch";

interface ChipProps extends Omit<TouchProps, "children"> {
  label: string;
  icon?: GlyphName;
  grow?: boolean;
}

export function Chip({ label, icon, grow, style, ...touch }: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = touch.selected ? "onAccent" : "muted";
  return (
    <Touch
      {...touch}
      style={[styles.chip, touch.selected && styles.selected, grow && styles.grow, style]}
    >
      {icon && <Glyph name={icon} size={16} tone={ink} />}
      <AppText tone={ink} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touch>
  );
}
