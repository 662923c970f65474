import type { ReactElement, Ref } from "react";
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from "react-native";
import { useColors } from "@/theme/scheme";
import { Glyph, type GlyphName } from "./Glyph";
import { GlyphButton } from "./GlyphButton";
import { useStyles } from "./SearchBox.styles";

interface SearchBoxProps extends Omit<TextInputProps, "onChange" | "style"> {
  value: string;
  onChange: (text: string) => void;
  /** Also its accessible name. */
  placeholder: string;
  icon?: GlyphName;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function SearchBox({
  onChange,
  icon = "search-outline",
  grow,
  style,
  ...input
}: SearchBoxProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.box, grow && styles.grow, style]}>
      <TextInput
        role="searchbox"
        aria-label={input.placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        placeholderTextColor={colors.muted}
        {...input}
        onChangeText={onChange}
        style={[styles.input, input.value !== "" && styles.withClear]}
      />
      <View style={styles.glyph}>
        <Glyph name={icon} size={18} tone="muted" />
      </View>
      {input.value !== "" && (
        <GlyphButton
          icon="close"
          label="Clear"
          weight="plain"
          onPress={() => onChange("")}
          style={styles.clear}
        />
      )}
    </View>
  );
}
