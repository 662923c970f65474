import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({
  cards: { width: "100%", maxWidth: 720, gap: space.lg },
});
