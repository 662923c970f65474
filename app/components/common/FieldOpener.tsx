import type { ReactElement } from "react";
import { AppText } from "./AppText";
import { useStyles } from "./FieldFrame.styles";
import { Glyph, type GlyphName } from "./Glyph";
import { Touch } from "./Touch";

interface FieldOpenerProps {
  label: string;
  text: string | undefined;
  placeholder?: string;
  icon: GlyphName;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens a chooser. */
export function FieldOpener({
  label,
  text,
  placeholder = "Choose…",
  icon,
  invalid,
  onPress,
}: FieldOpenerProps): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[styles.input, styles.opener, invalid && styles.invalid]}
    >
      <AppText tone={text === undefined ? "muted" : "text"} numberOfLines={1} grow>
        {text ?? placeholder}
      </AppText>
      <Glyph name={icon} size={18} tone="muted" />
    </Touch>
  );
}
