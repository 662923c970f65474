import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  row: { minHeight: 72 },
  age: { minWidth: 48 },
  amount: { minWidth: 84 },
  stack: { alignItems: "flex-end", gap: space.xs },
});
