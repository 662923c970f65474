import { StyleSheet } from "react-native";
import { TARGET } from "@/theme/tokens";

export const styles = StyleSheet.create({
  day: { width: 36, lineHeight: TARGET },
  closed: { lineHeight: TARGET },
});
