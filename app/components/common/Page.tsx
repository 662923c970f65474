import type { ReactElement, ReactNode } from "react";
import { ScrollView, View, type StyleProp, type ViewStyle } from "react-native";
import { useLayout } from "@/hooks/useLayout";
import { styles } from "./Page.styles";

interface PageProps {
  scroll?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A screen's margins. The app's frame has already kept it clear of the notch, tabs and keyboard. */
export function Page({ scroll, style, children }: PageProps): ReactElement {
  const margins = useLayout().phone ? styles.phone : styles.tablet;
  return scroll ? (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[margins, style]}
    >
      {children}
    </ScrollView>
  ) : (
    <View style={[styles.fill, margins, style]}>{children}</View>
  );
}
