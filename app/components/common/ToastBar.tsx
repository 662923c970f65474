import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { INK, inkOf, space } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Glyph } from "./Glyph";
import { TONE_GLYPHS } from "./Notice";
import { hideToast, useToast } from "./toast";
import { styles, toastColors } from "./ToastBar.styles";
import { Touch } from "./Touch";

export function ToastBar(): ReactElement {
  const toast = useToast((state) => state.toast);
  const { top } = useSafeAreaInsets();
  const tone = toast?.tone ?? "good";
  return (
    <View aria-live="polite" style={[styles.dock, { top: top + space.md }]}>
      {toast && (
        <View
          role={tone === "bad" ? "alert" : "status"}
          style={[styles.bar, !toast.undo && styles.passive]}
        >
          <Glyph name={TONE_GLYPHS[tone]} color={toastColors[INK[inkOf(tone)]]} />
          <AppText style={styles.message}>{toast.message}</AppText>
          {toast.undo && (
            <Touch
              style={styles.undo}
              onPress={() => {
                hideToast();
                toast.undo?.();
              }}
            >
              <AppText variant="strong" style={styles.undoLabel}>
                Undo
              </AppText>
            </Touch>
          )}
        </View>
      )}
    </View>
  );
}
