import type { ReactElement } from "react";
import { View } from "react-native";
import { Glyph } from "@/components/common/Glyph";
import { useStyles } from "./BrandMark.styles";

export function BrandMark(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Glyph name="beer-outline" size={23} tone="onAccent" />
    </View>
  );
}
